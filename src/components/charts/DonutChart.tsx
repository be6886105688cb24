import { arc, pie } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const FULL_TURN = 2 * Math.PI;
const PAD_ANGLE = 0.04;

interface DonutSlice {
  value: number;
  color: ColorName;
  onPress?: () => void;
}

interface DonutChartProps {
  slices: readonly DonutSlice[];
  /** What a screen reader says in place of the chart. */
  summary: string;
  /** Makes the chart a gauge: the slices fill their share of this value, over a track. */
  maxValue?: number;
  size?: number;
  thickness?: number;
  /** Centered in the hole. */
  children?: ReactNode;
}

export function DonutChart({
  slices,
  summary,
  maxValue,
  size = 124,
  thickness = 20,
  children,
}: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const radius = size / 2;
  const isGauge = maxValue !== undefined;
  const total = slices.reduce((sum, slice) => sum + slice.value, 0);
  const arcs = pie<DonutSlice>()
    .sort(null)
    .value((slice) => slice.value)
    .endAngle(isGauge ? (FULL_TURN * total) / maxValue : FULL_TURN)
    .padAngle(slices.length > 1 ? PAD_ANGLE : 0)(slices.filter((slice) => slice.value > 0));
  const buildPath = arc().cornerRadius(isGauge ? thickness / 2 : 3);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(thickness)
    .onEnd(({ x, y }) => {
      const isOnRing = Math.hypot(x - radius, y - radius) >= radius - 1.5 * thickness;
      const angle = (Math.atan2(x - radius, radius - y) + FULL_TURN) % FULL_TURN;
      if (isOnRing) arcs.find(({ endAngle }) => angle <= endAngle)?.data.onPress?.();
    });

  return (
    <View accessible role="img" aria-label={summary} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
        {(isGauge || arcs.length === 0) && (
          <Circle
            r={radius - thickness / 2}
            fill="none"
            stroke={colors.border}
            strokeWidth={thickness}
          />
        )}
        {arcs.map((slice) => (
          <Path
            key={slice.index}
            d={buildPath({ ...slice, innerRadius: radius - thickness, outerRadius: radius }) ?? ''}
            fill={colors[slice.data.color]}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: thickness + 4 }]}>
        {children}
      </View>
      {slices.some((slice) => slice.onPress) && (
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
