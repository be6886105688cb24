import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { SPACING } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import type { AmountTick } from './amountScale';
import { AmountAxis } from './ChartAxes';
import { ChartTooltip, type Tooltip } from './ChartTooltip';
import { useScrubbing } from './useScrubbing';

export const DEFAULT_CHART_HEIGHT = 150;

interface ChartFrameProps {
  summary: string;
  height: number;
  amountTicks: readonly AmountTick[];
  xAxis: ReactNode;
  legend?: ReactNode;
  /** Views over the plot, positioned with `start`. */
  annotation?: ReactNode;
  findX: (ratio: number) => number;
  getTooltip?: (x: number) => Tooltip;
  /** Shows values above the plot, for marks that a tooltip would cover. */
  renderHeader?: (selectedX: number | null) => ReactNode;
  /** Draws SVG marks from left to right. The frame mirrors them in a right-to-left layout. */
  renderMarks: (width: number, selectedX: number | null) => ReactNode;
}

/** The grid, axes and scrubbing that every chart of amounts over time shares. */
export function ChartFrame({
  summary,
  height,
  amountTicks,
  xAxis,
  legend,
  annotation,
  findX,
  getTooltip,
  renderHeader,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { gesture, selectedX: touchedX } = useScrubbing(width, findX);
  // A pinned value can fall outside the data when the chart's range changes.
  const isInRange = touchedX !== null && touchedX >= findX(0) && touchedX <= findX(1);
  const selectedX = isInRange ? touchedX : null;

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {renderHeader?.(selectedX)}
      <View style={styles.row}>
        <View style={styles.plotColumn}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={{ height }}>
              <View style={[StyleSheet.absoluteFill, styles.marks]}>
                <Svg width={width} height={height}>
                  {amountTicks.map(({ y }) => (
                    <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
                  ))}
                  {width > 0 && renderMarks(width, selectedX)}
                </Svg>
              </View>
              {annotation}
              {selectedX !== null && getTooltip && <ChartTooltip {...getTooltip(selectedX)} />}
            </View>
          </GestureDetector>
          {xAxis}
        </View>
        <AmountAxis ticks={amountTicks} />
      </View>
      {legend}
    </View>
  );
}

const useStyles = createStyleHook(({ isRightToLeft }) => ({
  chart: { gap: SPACING.sm, paddingTop: SPACING.xs },
  row: { flexDirection: 'row' },
  plotColumn: { flex: 1 },
  marks: { pointerEvents: 'none', transform: [{ scaleX: isRightToLeft ? -1 : 1 }] },
}));
