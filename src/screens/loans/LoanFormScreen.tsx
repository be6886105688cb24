import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { PaymentAccountField } from '@/components/payments/PaymentAccountField';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { NotFoundScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RootScreenProps } from '@/constants/routes';
import { LOAN_KINDS, type LoanKind } from '@/domain/loans/loan';
import { getPayInFourValues } from '@/domain/loans/loanForm';
import { hasLoanActivity } from '@/domain/loans/loanInput';
import type { TrackedLoan } from '@/domain/loans/trackLoan';
import { useFormId } from '@/hooks/useFormId';
import { useLoanSummary } from '@/hooks/useLoanSummaries';
import { useSetting, useStores, useToday } from '@/hooks/useStores';
import { getLoanReminderTarget, saveLoan } from '@/stores/loans/loanActions';
import { BasicFields, PriorPaymentFields, TermFields } from './LoanFields';
import { LoanPreview } from './LoanPreview';
import { useLoanForm } from './useLoanForm';

const PLAN_PRESETS = ['payInFour', 'custom'] as const;
type PlanPreset = (typeof PLAN_PRESETS)[number];

const CUSTOM_PLAN_VALUES = {
  frequency: 'monthly',
  paymentCount: '',
  paymentAmount: '',
  nextDueDate: null,
  isAutopay: false,
} as const;

export function LoanFormScreen({ route }: RootScreenProps<'LoanForm'>): ReactElement {
  const loanId = route.params?.loanId;
  const saved = useLoanSummary(loanId);
  if (loanId !== undefined && !saved) return <NotFoundScreen />;
  const kind = saved?.loan.kind ?? LOAN_KINDS.find((name) => name === route.params?.kind);
  return <LoanForm key={loanId ?? kind} kind={kind ?? 'installment'} saved={saved} />;
}

interface LoanFormProps {
  kind: LoanKind;
  saved: TrackedLoan | undefined;
}

function LoanForm({ kind, saved }: LoanFormProps): ReactElement {
  const { t } = useTranslation(['loans', 'debts']);
  const stores = useStores();
  const today = useToday();
  const region = useSetting('region');
  const id = useFormId(saved?.loan.id);
  const isNew = !saved;
  const isDemo = saved?.loan.isDemo ?? false;
  const context = useMemo(() => ({ kind, region, isNew }), [kind, region, isNew]);
  const target = getLoanReminderTarget({ id, kind, isDemo });
  const form = useLoanForm(context, saved, target);
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const hasPresets = isNew && kind === 'plan';
  const [preset, setPreset] = useState<PlanPreset>(hasPresets ? 'payInFour' : 'custom');
  const fieldProps = { form, context, currency };

  function selectPreset(value: PlanPreset): void {
    if (value === preset) return;
    setPreset(value);
    const presetValues = value === 'payInFour' ? getPayInFourValues(today) : CUSTOM_PLAN_VALUES;
    form.reset({ ...form.getValues(), ...presetValues }, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t(isNew ? `form.newTitle.${kind}` : 'form.editTitle')}
      form={form}
      onSubmit={({ reminder, ...input }) => saveLoan(stores, { ...input, id, kind }, reminder)}
    >
      {isDemo && <DemoItemBanner />}
      {hasPresets && (
        <SegmentedControl
          label={t('form.preset')}
          options={PLAN_PRESETS.map((value) => ({ value, label: t(`form.presets.${value}`) }))}
          value={preset}
          onChange={selectPreset}
        />
      )}
      <BasicFields
        {...fieldProps}
        isCurrencyLocked={saved !== undefined && hasLoanActivity(saved)}
      />
      <TermFields {...fieldProps} showsDateOnly={preset === 'payInFour'} />
      <LoanPreview form={form} context={context} />
      {isNew && kind !== 'line' && preset === 'custom' && <PriorPaymentFields {...fieldProps} />}
      <Section title={t('form.paying')}>
        <RowGroup>
          <SwitchField
            control={control}
            name="isAutopay"
            label={t('autopay')}
            hint={t('form.autopayHint')}
          />
          <PaymentAccountField
            control={control}
            name="paymentAccountId"
            currency={currency}
            isDemo={isDemo}
          />
          <SwitchField
            control={control}
            name="shiftsToBusinessDay"
            label={t('debts:shift.label')}
            hint={t('debts:shift.hint')}
          />
        </RowGroup>
      </Section>
      <ReminderFields form={form} target={target} />
    </FormScreen>
  );
}
