import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toLocalInstant } from '@/domain/dates';
import {
  REMINDER_CHANNELS,
  REMINDER_HOUR,
  REMINDER_OFFSETS,
  type ReminderTarget,
} from '@/domain/reminders/reminder';
import type { ReminderFormValues } from '@/domain/reminders/reminderForm';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { ChipsField } from './ChipsField';
import { PermissionBanner } from './PermissionBanner';
import { useReminderAccess } from './useReminderAccess';

interface ReminderControlsProps {
  target: ReminderTarget;
  onOpenPlans: () => void;
}

/** Edits the `reminder` field of the surrounding `FormProvider`. */
export function ReminderControls({ target, onOpenPlans }: ReminderControlsProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { control, setValue, resetField } = useFormContext<{ reminder: ReminderFormValues }>();
  const { enabled, channels } = useWatch({ control, name: 'reminder' });
  const access = useReminderAccess(target);
  const isSignedIn = useSetting('email') !== null;
  const time = useFormat().time(toLocalInstant(useToday(), REMINDER_HOUR));
  const showsFields = enabled && access === 'editable';

  function setEnabled(isOn: boolean): void {
    // A hidden field must not keep an invalid value, which would block Save with no visible error.
    if (!isOn) {
      resetField('reminder.offsetDays');
      resetField('reminder.repeatEveryDays');
      resetField('reminder.channels');
    }
    setValue('reminder.enabled', isOn, { shouldDirty: true });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('form.enabled')}
          subtitle={
            target.isDemo ? t('form.demoHint') : t(`form.hints.${target.targetType}`, { time })
          }
          isOn={enabled}
          isDisabled={access === 'limitReached'}
          onChange={setEnabled}
        />
        {showsFields && (
          <ChipsField
            name="reminder.offsetDays"
            label={t('form.offsets')}
            options={REMINDER_OFFSETS.map((value) => ({
              value,
              label: value === 0 ? t('onTheDay') : String(value),
            }))}
          />
        )}
        {showsFields && (
          <TextField
            control={control}
            name="reminder.repeatEveryDays"
            label={t('form.repeat')}
            hint={t('form.repeatHint')}
            placeholder={t('form.noRepeat')}
            inputMode="numeric"
          />
        )}
        {showsFields && (
          <ChipsField
            name="reminder.channels"
            label={t('form.channels')}
            hint={channels.includes('email') && !isSignedIn ? t('form.signInHint') : undefined}
            options={REMINDER_CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
          />
        )}
      </RowGroup>
      {access !== 'editable' && (
        <Banner
          icon={Lock}
          color="warning"
          message={t(`form.${access}`)}
          action={{ label: t('common:readOnly.action'), onPress: onOpenPlans }}
        />
      )}
      {enabled && channels.includes('push') && !target.isDemo && <PermissionBanner />}
    </>
  );
}
