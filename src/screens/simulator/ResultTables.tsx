import CreditCard from 'lucide-react-native/icons/credit-card';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row, type RowProps } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getUtilizationColor } from '@/constants/statusColors';
import { getItemColor } from '@/constants/theme';
import { SIMULATED_MONTHS, type CardSimulation } from '@/domain/decisions/simulation';
import type { Simulation } from '@/domain/decisions/simulationTotals';
import { sumBy, type Money } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';
import { useMonthLabel } from './useMonthLabel';

interface OutcomeRowProps extends Pick<RowProps, 'title' | 'icon' | 'iconColor'> {
  balance: Money;
  utilization: number;
  /** `null` when it is unknown. */
  interest: number | null;
}

function OutcomeRow({
  balance,
  utilization,
  interest,
  ...rowProps
}: OutcomeRowProps): ReactElement {
  const { t } = useTranslation(['decisions', 'cards']);
  const format = useFormat();
  return (
    <Row
      {...rowProps}
      subtitle={
        interest === null
          ? t('simulator.interestUnknown')
          : t('simulator.interest', { amount: format.amount(interest, balance.currency) })
      }
      trailing={
        <>
          <Amount {...balance} />
          <Text variant="subtitle" color={getUtilizationColor(utilization)}>
            {t('cards:tile.used', { percent: format.percent(utilization) })}
          </Text>
        </>
      }
    />
  );
}

export const MonthTable = memo(function MonthTable({
  simulation,
}: {
  simulation: Simulation;
}): ReactElement {
  const { t } = useTranslation('decisions');
  const getMonthLabel = useMonthLabel();
  const { months, currency, hasInterestFigure } = simulation;
  return (
    <Section title={t('simulator.byMonth')}>
      <RowGroup>
        {months.slice(1).map(({ monthNumber, balance, utilization, interest }) => (
          <OutcomeRow
            key={monthNumber}
            title={getMonthLabel(monthNumber)}
            balance={{ amount: balance, currency }}
            utilization={utilization}
            interest={hasInterestFigure ? interest : null}
          />
        ))}
      </RowGroup>
    </Section>
  );
});

function renderCardOutcome({ summary, months, isInterestKnown }: CardSimulation): ReactElement {
  const { id, name, currency, colorIndex } = summary.card;
  const { balance, utilization } = months.at(-1) ?? summary;
  return (
    <OutcomeRow
      key={id}
      title={name}
      icon={CreditCard}
      iconColor={getItemColor(colorIndex)}
      balance={{ amount: balance, currency }}
      utilization={utilization}
      interest={isInterestKnown ? sumBy(months, (month) => month.interest) : null}
    />
  );
}

export const CardOutcomes = memo(function CardOutcomes({
  simulation,
}: {
  simulation: Simulation;
}): ReactElement {
  const { t } = useTranslation('decisions');
  const getMonthLabel = useMonthLabel();
  return (
    <Section title={t('simulator.byCard', { date: getMonthLabel(SIMULATED_MONTHS.length) })}>
      <CollapsibleRows rows={simulation.cards.map(renderCardOutcome)} />
    </Section>
  );
});
