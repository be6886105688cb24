import Flag from 'lucide-react-native/icons/flag';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Footnote, Section } from '@/components/ui/Section';
import type { RootScreenProps } from '@/constants/routes';
import { getHomeExtraPayment } from '@/domain/payoff/payoffChoice';
import type { PayoffDebts } from '@/domain/payoff/payoffDebts';
import {
  calculateMinimumsPlan,
  calculatePayoffPlan,
  type PayoffMethod,
} from '@/domain/payoff/payoffPlan';
import { usePayoffDebts } from '@/hooks/usePayoffDebts';
import { useRates, useStores } from '@/hooks/useStores';
import { BalanceChart } from './BalanceChart';
import { ChoiceButton } from './ChoiceButton';
import { ExcludedDebts } from './ExcludedDebts';
import { ExtraPaymentCard } from './ExtraPaymentCard';
import { MethodList } from './MethodList';
import { MonthlyPayments } from './MonthlyPayments';
import { PayoffOrder } from './PayoffOrder';
import { PlanResult } from './PlanResult';

const ASSUMPTIONS = ['start', 'interest', 'minimums', 'rollover'] as const;

export function PayoffPlanScreen({ navigation }: RootScreenProps<'PayoffPlan'>): ReactElement {
  const { t } = useTranslation('payoff');
  const { debts, excludedDebts } = usePayoffDebts();
  if (debts.length > 0) return <PlanComparison debts={debts} excludedDebts={excludedDebts} />;

  const reason = excludedDebts.length > 0 ? 'incomplete' : 'noDebts';
  const addAction = {
    label: t('empty.action'),
    onPress: () => navigation.navigate('LoanForm', { kind: 'installment' }),
  };
  return (
    <StackScreen title={t('title')}>
      <EmptyState
        icon={Flag}
        title={t(`empty.${reason}.title`)}
        message={t(`empty.${reason}.message`)}
        action={reason === 'noDebts' ? addAction : undefined}
      />
      <ExcludedDebts debts={excludedDebts} />
    </StackScreen>
  );
}

function PlanComparison({ debts, excludedDebts }: PayoffDebts): ReactElement {
  const { t } = useTranslation('payoff');
  const rates = useRates();
  const { choice } = useStore(useStores().payoff);
  const [method, setMethod] = useState<PayoffMethod>(choice?.method ?? 'avalanche');
  const [extraPayment, setExtraPayment] = useState(choice ? getHomeExtraPayment(choice, rates) : 0);

  const minimums = useMemo(() => calculateMinimumsPlan(debts), [debts]);
  const plans = useMemo(() => {
    const input = { debts, extraPayment: extraPayment ?? 0 };
    return {
      avalanche: calculatePayoffPlan({ ...input, strategy: 'avalanche' }),
      snowball: calculatePayoffPlan({ ...input, strategy: 'snowball' }),
      minimums,
    };
  }, [debts, extraPayment, minimums]);
  // The long sections may trail a drag, so that the thumb and the result never wait for them.
  const deferredPlan = useDeferredValue(plans[method]);

  return (
    <StackScreen
      title={t('title')}
      actions={<PrivacyModeButton />}
      footer={
        <ChoiceButton
          plan={plans[method]}
          method={method}
          extraPayment={method === 'minimums' ? 0 : extraPayment}
        />
      }
    >
      <PlanResult
        debts={debts}
        plans={plans}
        method={method}
        excludedCount={excludedDebts.length}
      />
      <ExtraPaymentCard
        debts={debts}
        amount={extraPayment}
        isApplied={method !== 'minimums'}
        onChange={setExtraPayment}
      />
      <MethodList plans={plans} method={method} onChange={setMethod} />
      <ExcludedDebts debts={excludedDebts} />
      {deferredPlan.monthCount !== null && <BalanceChart plan={deferredPlan} baseline={minimums} />}
      <PayoffOrder plan={deferredPlan} />
      {deferredPlan.monthCount !== null && <MonthlyPayments plan={deferredPlan} />}
      <Section title={t('assumptions.title')}>
        {ASSUMPTIONS.map((name) => (
          <Footnote key={name}>{t(`assumptions.${name}`)}</Footnote>
        ))}
      </Section>
    </StackScreen>
  );
}
