import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import type { Currency, MinorUnits } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { createAmountScale, listAmountTicks } from './amountScale';
import { BandAxis } from './ChartAxes';
import { ChartFrame, DEFAULT_CHART_HEIGHT } from './ChartFrame';
import { ChartHeader } from './ChartHeader';
import type { SeriesStyle } from './ChartLegend';
import { EmptyChart } from './EmptyChart';

const MAX_BAR_WIDTH = 15;
const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 3;
const BAND_FILL_RATIO = 0.74;

interface BarGroup {
  axisLabel: string;
  title: string;
  /** One amount per series. */
  amounts: readonly MinorUnits[];
}

interface BarChartProps {
  series: readonly SeriesStyle[];
  groups: readonly BarGroup[];
  currency: Currency;
  /** What a screen reader says in place of the chart. */
  summary: string;
  emptyMessage: string;
  height?: number;
}

/** Shows the amounts of the touched group above the bars, and otherwise those of the last group. */
export function BarChart({
  series,
  groups,
  currency,
  summary,
  emptyMessage,
  height = DEFAULT_CHART_HEIGHT,
}: BarChartProps): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const amounts = groups.flatMap((group) => group.amounts);
  if (amounts.every((amount) => amount === 0))
    return <EmptyChart icon={ChartColumn} message={emptyMessage} />;

  const yScale = createAmountScale([0, ...amounts], height);

  function renderGroup(group: BarGroup, groupIndex: number, width: number): ReactElement[] {
    const availableWidth = ((width / groups.length) * BAND_FILL_RATIO) / series.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, availableWidth - BAR_GAP / 2);
    const groupWidth = series.length * (barWidth + BAR_GAP) - BAR_GAP;
    const groupStart = ((groupIndex + 0.5) / groups.length) * width - groupWidth / 2;
    return series.map(({ color }, seriesIndex) => {
      const amount = group.amounts[seriesIndex] ?? 0;
      const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(yScale(amount) - yScale(0)));
      return (
        <Rect
          key={seriesIndex}
          x={groupStart + seriesIndex * (barWidth + BAR_GAP)}
          y={amount < 0 ? yScale(0) : yScale(0) - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(5, barHeight / 2)}
          fill={colors[amount === 0 ? 'border' : color]}
        />
      );
    });
  }

  return (
    <ChartFrame
      summary={summary}
      height={height}
      amountTicks={listAmountTicks(yScale, currency, format)}
      xAxis={<BandAxis labels={groups.map((group) => group.axisLabel)} />}
      findX={(ratio) => Math.min(groups.length - 1, Math.floor(ratio * groups.length))}
      renderHeader={(selectedIndex) => {
        const group = groups[selectedIndex ?? groups.length - 1];
        return group && <ChartHeader {...group} series={series} currency={currency} />;
      }}
      renderMarks={(width, selectedIndex) =>
        groups.map((group, index) => (
          <G key={index} opacity={selectedIndex === null || selectedIndex === index ? 1 : 0.3}>
            {renderGroup(group, index, width)}
          </G>
        ))
      }
    />
  );
}
