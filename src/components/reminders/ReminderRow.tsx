import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import type { ReminderSettings, ReminderTarget } from '@/domain/reminders/reminder';
import { joinLabels } from '@/i18n/joinLabels';
import { ReminderSheet } from './ReminderSheet';
import { useReminder } from './useReminderAccess';

interface ReminderRowProps {
  target: ReminderTarget;
  /** Replaces "Reminders", in a list of several items. */
  title?: string;
}

/** Summarizes an item's reminder in a row group, and edits it in a sheet. */
export function ReminderRow({ target, title }: ReminderRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const reminder = useReminder(target.targetId);
  const [isEditing, setIsEditing] = useState(false);

  function describeSettings({ offsetDays, repeatEveryDays, channels }: ReminderSettings): string {
    return joinLabels([
      ...offsetDays.map((count) => (count === 0 ? t('onTheDay') : t('daysBefore', { count }))),
      repeatEveryDays !== null && t('everyDays', { count: repeatEveryDays }),
      ...(channels.includes('email') ? channels.map((name) => t(`channels.${name}`)) : []),
    ]);
  }

  return (
    <>
      <Row
        icon={reminder?.enabled ? Bell : BellOff}
        iconColor={reminder?.enabled ? 'accent' : 'gray'}
        title={title ?? t('title')}
        subtitle={reminder?.enabled ? describeSettings(reminder) : t('off')}
        showsChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ReminderSheet
          title={title ?? t('title')}
          target={target}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
