import Flag from 'lucide-react-native/icons/flag';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  calculateMethodPlan,
  getHomeExtraPayment,
  getPlanMonth,
  type PayoffChoice,
} from '@/domain/payoff/payoffChoice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePayoffDebts } from '@/hooks/usePayoffDebts';
import { useFormat, useRates, useStores, useToday } from '@/hooks/useStores';
import { joinLabels, joinNames } from '@/i18n/joinLabels';

function ChosenPlanRow({ choice }: { choice: PayoffChoice }): ReactElement | null {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const today = useToday();
  const navigation = useAppNavigation();
  const { debts, excludedDebts } = usePayoffDebts();
  const extraPayment = getHomeExtraPayment(choice, useRates());
  const { method } = choice;
  const { monthCount } = useMemo(
    () => calculateMethodPlan(debts, method, extraPayment ?? 0),
    [debts, method, extraPayment],
  );
  if (debts.length === 0) return null;

  const details = [
    t(`methods.${method}.name`),
    Boolean(extraPayment) &&
      t('home.extra', { amount: format.amount(choice.extraPayment, choice.currency) }),
    excludedDebts.length > 0 &&
      t('home.without', { names: joinNames(excludedDebts.map(({ name }) => name)) }),
  ];
  return (
    <RowGroup>
      <Row
        icon={Flag}
        iconColor={monthCount === null ? 'warning' : 'positive'}
        title={
          monthCount === null
            ? t('home.never')
            : t('home.title', { month: format.inlineMonthYear(getPlanMonth(today, monthCount)) })
        }
        subtitle={joinLabels(details)}
        showsChevron
        onPress={() => navigation.navigate('PayoffPlan')}
      />
    </RowGroup>
  );
}

/** The debt-free date of the chosen payoff plan. Renders nothing without a plan or without debts. */
export function DebtFreeRow(): ReactElement | null {
  const { choice } = useStore(useStores().payoff);
  return choice && <ChosenPlanRow choice={choice} />;
}
