import { scaleLinear } from 'd3-scale';
import { curveStepAfter, line } from 'd3-shape';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { getWindowSteps, type PriceTimeline } from '@/domain/prices/priceTimeline';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 18;
const STROKE_WIDTH = 1.75;
const WINDOW_DAYS = 90;
/** Keeps a price that began today visible. */
const CURRENT_STEP_WIDTH = 5;

interface SparklineProps {
  timeline: PriceTimeline;
  color: ColorName;
  width: number;
}

/** The last 90 days of a price. It is decorative: the row's text states what it shows. */
export const Sparkline = memo(function Sparkline({ timeline, color, width }: SparklineProps) {
  const { colors, isRightToLeft } = useTheme();
  const { currentStep, trackedDayCount } = timeline;
  const steps = getWindowSteps(timeline, WINDOW_DAYS);
  const prices = steps.map((step) => step.price);
  const xScale = scaleLinear(
    [currentStep.endDay - Math.min(WINDOW_DAYS, trackedDayCount) + 1, currentStep.endDay],
    [STROKE_WIDTH, width - STROKE_WIDTH - CURRENT_STEP_WIDTH],
  );
  const yScale = scaleLinear(
    [Math.min(...prices), Math.max(...prices)],
    [HEIGHT - STROKE_WIDTH, STROKE_WIDTH],
  );
  const path = line().curve(curveStepAfter)([
    ...steps.map((step): [number, number] => [xScale(step.startDay), yScale(step.price)]),
    [width - STROKE_WIDTH, yScale(currentStep.price)],
  ]);

  return (
    <View aria-hidden style={{ transform: [{ scaleX: isRightToLeft ? -1 : 1 }] }}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={path ?? ''}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
