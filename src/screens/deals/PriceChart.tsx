import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LineChart, type LineSeries } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { fromEpochDay, getYearMonth } from '@/domain/dates';
import type { Product } from '@/domain/deals/product';
import type { MinorUnits } from '@/domain/money';
import { getWindowLow } from '@/domain/prices/priceLow';
import {
  getWindowSteps,
  PRICE_WINDOWS,
  YEAR_WINDOW_DAYS,
  type PriceWindow,
} from '@/domain/prices/priceTimeline';
import { useFormat } from '@/hooks/useStores';

/** Under this span, month names on the axis could repeat. */
const MIN_MONTH_AXIS_DAY_COUNT = 120;

interface PriceChartProps {
  product: Product;
  targetPrice: MinorUnits | null;
}

export const PriceChart = memo(function PriceChart({
  product,
  targetPrice,
}: PriceChartProps): ReactElement {
  const { title, price, currency, timeline } = product;
  const { t } = useTranslation('deals');
  const format = useFormat();
  const [windowDays, setWindowDays] = useState<PriceWindow>(
    PRICE_WINDOWS.find((days) => days >= timeline.trackedDayCount) ?? YEAR_WINDOW_DAYS,
  );

  const series = useMemo((): LineSeries[] => {
    const points = getWindowSteps(timeline, windowDays).map((step) => ({
      x: step.startDay,
      y: step.price,
    }));
    const lastPoint = { x: timeline.currentStep.endDay, y: timeline.currentStep.price };
    return [{ label: title, color: 'accent', points: [...points, lastPoint] }];
  }, [timeline, windowDays, title]);

  const low = getWindowLow(timeline, windowDays);
  const hasMonthAxis = Math.min(windowDays, timeline.trackedDayCount) >= MIN_MONTH_AXIS_DAY_COUNT;
  const formatDay = (day: number): string => format.monthDay(fromEpochDay(day));
  const formatMonth = (day: number): string => format.shortMonth(getYearMonth(fromEpochDay(day)));
  const targetLabel = t('target.label', { price: format.amount(targetPrice ?? 0, currency) });

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('chart.range')}
        options={PRICE_WINDOWS.map((value) => ({
          value,
          label:
            value === YEAR_WINDOW_DAYS ? t('chart.year') : t('chart.days', { windowDays: value }),
        }))}
        value={windowDays}
        onChange={setWindowDays}
      />
      <LineChart
        // A day pinned in one range may lie outside the next.
        key={windowDays}
        series={series}
        currency={currency}
        isStepped
        reference={
          targetPrice === null
            ? undefined
            : { y: targetPrice, label: targetLabel, color: 'positive' }
        }
        maxXTickCount={hasMonthAxis ? 5 : 3}
        formatX={hasMonthAxis ? formatMonth : formatDay}
        formatTooltipX={formatDay}
        emptyMessage={t('verdict.tooNew')}
        summary={t('chart.summary', {
          price: format.amount(price, currency),
          lowPrice: format.amount(low.price, currency),
          date: format.date(low.date),
        })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.xl, padding: 14 } });
