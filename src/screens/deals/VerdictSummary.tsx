import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { fromEpochDay } from '@/domain/dates';
import type { Product } from '@/domain/deals/product';
import { MIN_VERDICT_DAY_COUNT, type PriceVerdict } from '@/domain/prices/priceVerdict';
import { useFormat } from '@/hooks/useStores';

const VERDICT_COLORS: Record<PriceVerdict['rating'], ColorName> = {
  good: 'positive',
  usual: 'info',
  high: 'warning',
};

interface VerdictSummaryProps {
  product: Product;
  verdict: PriceVerdict | null;
}

/** The answer to "is this a good price?" in a sentence, and the warning about an inflated sale. */
export function VerdictSummary({ product, verdict }: VerdictSummaryProps): ReactElement {
  const { change, currency, timeline } = product;
  const { t } = useTranslation('deals');
  const format = useFormat();

  function describeEvidence(): string {
    if (!verdict) {
      return timeline.trackedDayCount < MIN_VERDICT_DAY_COUNT
        ? t('verdict.tooNew')
        : t('verdict.neverMoved');
    }
    const { rating, dayCount, higherDayCount, lowerDayCount } = verdict;
    // Rounding down never claims 100%, or the 80% of a verdict, for a share just under it.
    const formatShare = (count: number): string =>
      format.percent(Math.floor((count * 100) / dayCount) / 100);
    return t(`verdict.${rating}.evidence`, {
      higher: formatShare(higherDayCount),
      lower: formatShare(lowerDayCount),
      dayCount,
    });
  }

  return (
    <>
      <Text color="textSecondary">
        <Text weight="semibold" color={verdict ? VERDICT_COLORS[verdict.rating] : 'text'}>
          {verdict ? t(`verdict.${verdict.rating}.title`) : t('verdict.none')}
        </Text>{' '}
        {describeEvidence()}
      </Text>
      {change?.kind === 'raisedBeforeSale' && (
        <Banner
          icon={TriangleAlert}
          color="warning"
          title={t('change.raisedTitle')}
          message={t('change.raisedBeforeSale', {
            previousPrice: format.amount(change.previousPrice, currency),
            referencePrice: format.amount(change.referencePrice, currency),
            date: format.monthDay(fromEpochDay(timeline.currentStep.startDay)),
          })}
        />
      )}
    </>
  );
}
