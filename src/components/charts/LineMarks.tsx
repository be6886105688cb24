import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { PLOT_INSET, type AmountScale } from './amountScale';
import type { SeriesStyle } from './ChartLegend';
import type { ChartPoint } from './linePoints';

export const DASH_PATTERN = '4 5';

export interface LineSeries extends SeriesStyle {
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
}

/** Converts a position from 0 to 1 into an offset in a plot of `width`. */
export function getPlotOffset(ratio: number, width: number): number {
  return PLOT_INSET + ratio * (width - 2 * PLOT_INSET);
}

export function Dot({ x, y, color }: { x: number; y: number; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle cx={x} cy={y} r={5} fill={colors[color]} stroke={colors.surface} strokeWidth={2} />
  );
}

interface SeriesLineProps {
  series: LineSeries;
  width: number;
  height: number;
  getRatio: (x: number) => number;
  yScale: AmountScale;
  isStepped: boolean;
  isFilled: boolean;
}

/** Memoized, so that scrubbing does not rebuild the paths. */
export const SeriesLine = memo(function SeriesLine({
  series,
  width,
  height,
  getRatio,
  yScale,
  isStepped,
  isFilled,
}: SeriesLineProps) {
  const stroke = useTheme().colors[series.color];
  const gradientId = useId();
  const curve = isStepped ? curveStepAfter : curveLinear;
  const coordinates = series.points.map(({ x, y }): [number, number] => [
    getPlotOffset(getRatio(x), width),
    yScale(y),
  ]);
  const end = coordinates.at(-1);

  return (
    <G>
      {isFilled && (
        <G>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={stroke} stopOpacity={0.3} />
              <Stop offset="1" stopColor={stroke} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={area().y0(height).curve(curve)(coordinates) ?? ''}
            fill={`url(#${gradientId})`}
          />
        </G>
      )}
      <Path
        d={line().curve(curve)(coordinates) ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={series.isDashed ? 1.5 : 2.25}
        strokeDasharray={series.isDashed ? DASH_PATTERN : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {end && !series.isDashed && <Dot x={end[0]} y={end[1]} color={series.color} />}
    </G>
  );
});
