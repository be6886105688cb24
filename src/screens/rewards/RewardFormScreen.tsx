import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { useReminderDefaults } from '@/components/reminders/useReminderDefaults';
import { NotFoundScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import type { RootScreenProps } from '@/constants/routes';
import type { Reward } from '@/domain/rewards/reward';
import { rewardSchema } from '@/domain/rewards/rewardForm';
import { useFormId } from '@/hooks/useFormId';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useSetting, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { saveReward } from '@/stores/rewards/rewardActions';
import { useReward } from './useReward';

export function RewardFormScreen({ route }: RootScreenProps<'RewardForm'>): ReactElement {
  const rewardId = route.params?.rewardId;
  const saved = useReward(rewardId);
  if (rewardId !== undefined && !saved) return <NotFoundScreen />;
  return <RewardForm key={rewardId} saved={saved} />;
}

function RewardForm({ saved }: { saved: Reward | undefined }): ReactElement {
  const { t } = useTranslation('rewards');
  const stores = useStores();
  const describeDay = useRelativeDay();
  const id = useFormId(saved?.id);
  const target = { targetType: 'reward', targetId: id, isDemo: saved?.isDemo ?? false } as const;
  const form = useZodForm(rewardSchema, {
    program: saved?.program ?? '',
    points: saved ? String(saved.points) : '',
    expiryDate: saved?.expiryDate ?? null,
    reminder: useReminderDefaults(target),
  });
  const { control } = form;
  const expiryDate = useWatch({ control, name: 'expiryDate' });

  return (
    <FormScreen
      title={t(saved ? 'form.editTitle' : 'form.newTitle')}
      form={form}
      onSubmit={({ reminder, ...input }) => saveReward(stores, { ...input, id }, reminder)}
    >
      {target.isDemo && <DemoItemBanner />}
      <RowGroup>
        <TextField
          control={control}
          name="program"
          label={t('program')}
          placeholder={t('form.placeholder')}
        />
        <TextField
          control={control}
          name="points"
          label={t('points')}
          placeholder="0"
          inputMode="numeric"
          isMasked={useSetting('privacyMode')}
        />
        <DateField
          control={control}
          name="expiryDate"
          label={t('expiryDate')}
          hint={expiryDate ? describeDay(expiryDate) : t('form.expiryHint')}
          isOptional
        />
      </RowGroup>
      {expiryDate !== null && <ReminderFields form={form} target={target} />}
    </FormScreen>
  );
}
