import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { NamedDebt } from '@/domain/payoff/payoffDebts';
import type { PayoffPlan, PlannedDebt } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { EndMonth } from './EndMonth';
import { useOpenDebt } from './useOpenDebt';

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
      subtitle={joinLabels([balance, format.percent(debt.annualRatePercent / 100, 2)])}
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
  return (
    <Section title={t('order.title')} footnote={t('order.footnote')}>
      <CollapsibleRows
        rows={debts.map(({ debt, monthCount }, index) => (
          <OrderRow key={debt.id} debt={debt} monthCount={monthCount} position={index + 1} />
        ))}
      />
    </Section>
  );
});
