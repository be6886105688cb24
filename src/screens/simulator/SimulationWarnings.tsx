import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import {
  findOverLimitMonth,
  findUnderpaidMonth,
  type CardSimulation,
} from '@/domain/decisions/simulation';
import type { Simulation } from '@/domain/decisions/simulationTotals';
import { useFormat } from '@/hooks/useStores';
import { joinNames } from '@/i18n/joinLabels';
import { useMonthLabel } from './useMonthLabel';

function CardWarnings({ simulation }: { simulation: CardSimulation }): ReactElement {
  const { t } = useTranslation('decisions');
  const format = useFormat();
  const getMonthLabel = useMonthLabel();
  const { name, currency } = simulation.summary.card;
  const overLimitMonth = findOverLimitMonth(simulation);
  const underpaidMonth = findUnderpaidMonth(simulation);
  return (
    <>
      {overLimitMonth && (
        <Banner
          icon={CircleAlert}
          color="negative"
          message={t('simulator.overLimit', {
            name,
            amount: format.amount(overLimitMonth.overLimitAmount, currency),
            date: getMonthLabel(overLimitMonth.monthNumber),
          })}
        />
      )}
      {underpaidMonth && (
        <Banner
          icon={TrendingUp}
          color="warning"
          message={t('simulator.underpaid', {
            name,
            payment: format.amount(underpaidMonth.payment, currency),
            interest: format.amount(underpaidMonth.interest, currency),
          })}
        />
      )}
    </>
  );
}

export function SimulationWarnings({ simulation }: { simulation: Simulation }): ReactElement {
  const { t } = useTranslation('decisions');
  const unknownNames = simulation.cards
    .filter((card) => !card.isInterestKnown)
    .map(({ summary }) => summary.card.name);
  return (
    <>
      {simulation.cards.map((card) => (
        <CardWarnings key={card.summary.card.id} simulation={card} />
      ))}
      {unknownNames.length > 0 && (
        <Banner message={t('simulator.noApr', { names: joinNames(unknownNames) })} />
      )}
    </>
  );
}
