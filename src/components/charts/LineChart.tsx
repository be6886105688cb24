import { scaleLinear } from 'd3-scale';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { G, Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import type { Currency, MinorUnits } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { createAmountScale, listAmountTicks, PLOT_INSET } from './amountScale';
import { PointAxis } from './ChartAxes';
import { ChartFrame, DEFAULT_CHART_HEIGHT } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { EmptyChart } from './EmptyChart';
import { DASH_PATTERN, Dot, getPlotOffset, SeriesLine, type LineSeries } from './LineMarks';
import { findNearestValue, findPointAt, listXTicks } from './linePoints';

export type { LineSeries };

interface LineChartProps {
  series: readonly LineSeries[];
  currency: Currency;
  /** What a screen reader says in place of the chart. */
  summary: string;
  emptyMessage: string;
  formatX: (x: number) => string;
  /** Defaults to `formatX`. */
  formatTooltipX?: (x: number) => string;
  maxXTickCount?: number;
  /** Extends the amount axis to zero. */
  includesZero?: boolean;
  /** Holds each value until the next point, and lets every integer x be selected. */
  isStepped?: boolean;
  /** A labelled horizontal line, such as a target price. */
  reference?: { y: MinorUnits; label: string; color: ColorName };
  height?: number;
}

export function LineChart(props: LineChartProps): ReactElement {
  const hasPoints = props.series.some(({ points }) => points.length > 0);
  return hasPoints ? (
    <LinePlot {...props} />
  ) : (
    <EmptyChart icon={ChartLine} message={props.emptyMessage} />
  );
}

function LinePlot({
  series,
  currency,
  summary,
  formatX,
  formatTooltipX = formatX,
  maxXTickCount = 4,
  includesZero = false,
  isStepped = false,
  reference,
  height = DEFAULT_CHART_HEIGHT,
}: LineChartProps): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const referenceY = reference?.y;

  const { xValues, xTicks, xScale, yScale } = useMemo(() => {
    const points = series.flatMap((line) => line.points);
    const values = points.map(({ x }) => x);
    const amounts = points.map(({ y }) => y).concat(includesZero ? 0 : [], referenceY ?? []);
    const [startX, endX] = [Math.min(...values), Math.max(...values)];
    return {
      xValues: values,
      xTicks: listXTicks(startX, endX, maxXTickCount),
      xScale: scaleLinear().domain([startX, endX]).clamp(true),
      yScale: createAmountScale(amounts, height),
    };
  }, [series, includesZero, referenceY, maxXTickCount, height]);

  function findX(ratio: number): number {
    const x = xScale.invert(ratio);
    return isStepped ? Math.round(x) : findNearestValue(xValues, x);
  }

  function listValuesAt(x: number): (LineSeries & { y: MinorUnits })[] {
    return series.flatMap((line) => {
      const point = findPointAt(line.points, x);
      return point ? [{ ...line, y: point.y }] : [];
    });
  }

  function renderSelection(x: number, width: number): ReactElement {
    const offset = getPlotOffset(xScale(x), width);
    return (
      <G>
        <Line x1={offset} x2={offset} y1={0} y2={height} stroke={colors.textSecondary} />
        {listValuesAt(x).map(({ y, color }, index) => (
          <Dot key={index} x={offset} y={yScale(y)} color={series.length > 1 ? color : 'text'} />
        ))}
      </G>
    );
  }

  function renderMarks(width: number, selectedX: number | null): ReactElement {
    const solidSeriesCount = series.filter((line) => !line.isDashed).length;
    return (
      <G>
        {reference && (
          <Line
            x1={0}
            x2={width}
            y1={yScale(reference.y)}
            y2={yScale(reference.y)}
            stroke={colors[reference.color]}
            strokeDasharray={DASH_PATTERN}
          />
        )}
        {series.map((line, index) => (
          <SeriesLine
            key={index}
            series={line}
            width={width}
            height={height}
            getRatio={xScale}
            yScale={yScale}
            isStepped={isStepped}
            isFilled={solidSeriesCount === 1 && !line.isDashed}
          />
        ))}
        {selectedX !== null && renderSelection(selectedX, width)}
      </G>
    );
  }

  function renderReferenceLabel(): ReactElement | null {
    if (!reference) return null;
    const y = yScale(reference.y);
    const fitsBelow = y < height * 0.85;
    const position = fitsBelow ? { top: y + 2 } : { bottom: height - y + 2 };
    return (
      <Text variant="micro" color={reference.color} style={[styles.referenceLabel, position]}>
        {reference.label}
      </Text>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      height={height}
      legend={series.length > 1 && <ChartLegend series={series} />}
      amountTicks={listAmountTicks(yScale, currency, format)}
      xAxis={<PointAxis ticks={xTicks.map((x) => ({ ratio: xScale(x), label: formatX(x) }))} />}
      annotation={renderReferenceLabel()}
      findX={findX}
      getTooltip={(x) => ({
        ratio: xScale(x),
        title: formatTooltipX(x),
        values: listValuesAt(x).map(({ label, y }) => ({
          label,
          text: format.amount(y, currency),
        })),
      })}
      renderMarks={renderMarks}
    />
  );
}

const styles = StyleSheet.create({ referenceLabel: { position: 'absolute', start: PLOT_INSET } });
