import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import {
  findOverLimitMonth,
  findUnderpaidMonth,
  type CardSimulation,
} from '@/domain/decisions/simulation';
import type { Simulation } from '@/domain/decisions/simulationTotals';
import { useFormat } from '@/hooks/useStores';
import { joinNames } from '@/i18n/joinLabels';
import { useMonthLabel } from './useMonthLabel';

export const SimulationWarnings = memo(function SimulationWarnings({
  simulation: { cards },
}: {
  simulation: Simulation;
}): ReactElement {
  const { t } = useTranslation('decisions');
  const format = useFormat();
  const getMonthLabel = useMonthLabel();

  function renderOverLimit(card: CardSimulation): ReactElement[] {
    const { id, name, currency } = card.summary.card;
    const month = findOverLimitMonth(card);
    if (!month) return [];
    return [
      <Row
        key={`overLimit:${id}`}
        icon={CircleAlert}
        iconColor="negative"
        title={name}
        subtitle={t('simulator.overLimit', {
          amount: format.amount(month.overLimitAmount, currency),
          date: getMonthLabel(month.monthNumber),
        })}
        subtitleColor="negative"
      />,
    ];
  }

  function renderUnderpaid(card: CardSimulation): ReactElement[] {
    const { id, name, currency } = card.summary.card;
    const month = findUnderpaidMonth(card);
    if (!month) return [];
    return [
      <Row
        key={`underpaid:${id}`}
        icon={TrendingUp}
        iconColor="warning"
        title={name}
        subtitle={t('simulator.underpaid', {
          payment: format.amount(month.payment, currency),
          interest: format.amount(month.interest, currency),
        })}
        subtitleColor="warning"
      />,
    ];
  }

  const rows = [...cards.flatMap(renderOverLimit), ...cards.flatMap(renderUnderpaid)];
  const unknownNames = cards
    .filter((card) => !card.isInterestKnown)
    .map(({ summary }) => summary.card.name);
  return (
    <>
      {rows.length > 0 && <CollapsibleRows rows={rows} />}
      {unknownNames.length > 0 && (
        <Banner message={t('simulator.noApr', { names: joinNames(unknownNames) })} />
      )}
    </>
  );
});
