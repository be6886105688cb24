import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { NamedDebt } from '@/domain/payoff/payoffDebts';
import type { PayoffPlan, PlannedDebt } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting } from '@/hooks/useStores';
import { EndMonth } from './EndMonth';
import { useOpenDebt } from './useOpenDebt';

const COLLAPSED_ROW_COUNT = 10;

const OrderRow = memo(function OrderRow({
  debt,
  monthCount,
  position,
}: PlannedDebt<NamedDebt> & { position: number }): ReactElement {
  const format = useFormat();
  const openDebt = useOpenDebt();
  const balance = format.amount(debt.balance, useSetting('homeCurrency'), { hidesCents: true });
  return (
    <Row
      {...KIND_APPEARANCES[debt.kind]}
      title={`${position}. ${debt.name}`}
      subtitle={`${balance} · ${format.percent(debt.annualRatePercent / 100, 2)}`}
      trailing={<EndMonth monthCount={monthCount} />}
      onPress={() => openDebt(debt)}
    />
  );
});

export const PayoffOrder = memo(function PayoffOrder({
  plan: { debts },
}: {
  plan: PayoffPlan<NamedDebt>;
}): ReactElement {
  const { t } = useTranslation('payoff');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDebts = isExpanded ? debts : debts.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t('order.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={t('order.title')}
      action={visibleDebts.length < debts.length ? expandAction : undefined}
      footnote={t('order.footnote')}
    >
      <RowGroup>
        {visibleDebts.map(({ debt, monthCount }, index) => (
          <OrderRow key={debt.id} debt={debt} monthCount={monthCount} position={index + 1} />
        ))}
      </RowGroup>
    </Section>
  );
});
