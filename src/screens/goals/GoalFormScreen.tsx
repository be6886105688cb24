import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, TextField } from '@/components/form/TextField';
import { useGoalPlan } from '@/components/ledger/useGoalPlan';
import { NotFoundScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { RootScreenProps } from '@/constants/routes';
import { parseAmountInput } from '@/domain/amountInput';
import { createGoalSchema } from '@/domain/ledger/goalForm';
import { getGoalProgress, type SavingsGoal } from '@/domain/ledger/goals';
import { useFormId } from '@/hooks/useFormId';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { saveGoal } from '@/stores/ledger/goalActions';

export function GoalFormScreen({ route }: RootScreenProps<'GoalForm'>): ReactElement {
  const goalId = route.params?.goalId;
  const goal = useLedger().goals.find(({ id }) => id === goalId);
  return goalId && !goal ? <NotFoundScreen /> : <GoalForm goal={goal} />;
}

function GoalForm({ goal }: { goal: SavingsGoal | undefined }): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const region = useSetting('region');
  const homeCurrency = useSetting('homeCurrency');
  const describePlan = useGoalPlan();
  const id = useFormId(goal?.id);
  const form = useZodForm(createGoalSchema(region), {
    name: goal?.name ?? '',
    currency: goal?.currency ?? homeCurrency,
    target: goal ? format.amountInput(goal.target) : '',
    initialAmount: '',
    dueDate: goal?.dueDate ?? null,
  });
  const { control } = form;
  const [currency, targetText, initialText, dueDate] = useWatch({
    control,
    name: ['currency', 'target', 'initialAmount', 'dueDate'],
  });
  const target = parseAmountInput(targetText, region) ?? 0;
  const saved = goal?.saved ?? parseAmountInput(initialText, region) ?? 0;

  return (
    <FormScreen
      title={t(goal ? 'goals.edit' : 'goals.new')}
      form={form}
      onSubmit={(values) => saveGoal(stores, { ...values, id })}
    >
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label={t('common:fields.name')}
          placeholder={t('demo.emergencyFund')}
          autoFocus={!goal}
        />
        <CurrencyField control={control} name="currency" isDisabled={goal !== undefined} />
      </RowGroup>
      <RowGroup>
        <AmountField
          control={control}
          name="target"
          label={t('goals.target')}
          currency={currency}
        />
        {!goal && (
          <AmountField
            control={control}
            name="initialAmount"
            label={t('goals.saved')}
            currency={currency}
          />
        )}
        <DateField
          control={control}
          name="dueDate"
          label={t('goals.dueDate')}
          minDate={today}
          isOptional
        />
      </RowGroup>
      {target > 0 && (
        <Footnote>
          {describePlan(getGoalProgress({ target, saved, dueDate }, today), currency)}
        </Footnote>
      )}
    </FormScreen>
  );
}
