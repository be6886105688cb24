import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { createContributionSchema } from '@/domain/ledger/goalForm';
import type { SavingsGoal } from '@/domain/ledger/goals';
import { useFormId } from '@/hooks/useFormId';
import { useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { addContribution } from '@/stores/ledger/goalActions';

export type ContributionTask = 'contribute' | 'withdraw';

interface ContributionSheetProps {
  goal: SavingsGoal;
  task: ContributionTask;
  onClose: () => void;
}

export function ContributionSheet({ goal, task, onClose }: ContributionSheetProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const today = useToday();
  const id = useFormId();
  const isWithdrawal = task === 'withdraw';
  const schema = createContributionSchema(
    useSetting('region'),
    isWithdrawal ? goal.saved : Infinity,
  );
  const form = useZodForm(schema, { amount: '', date: today });
  const { control } = form;

  return (
    <FormSheet
      title={t(`goals.${task}`)}
      form={form}
      onSubmit={({ amount, date }) =>
        addContribution(stores, {
          id,
          goalId: goal.id,
          date,
          amount: isWithdrawal ? -amount : amount,
        })
      }
      onClose={onClose}
    >
      <RowGroup>
        <AmountField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
          currency={goal.currency}
          autoFocus
        />
        <DateField control={control} name="date" label={t('common:fields.date')} maxDate={today} />
      </RowGroup>
      <Footnote>{t('goals.note')}</Footnote>
    </FormSheet>
  );
}
