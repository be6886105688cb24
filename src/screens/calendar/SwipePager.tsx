import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPACING, SPRINGS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

const TURN_DISTANCE = 48;
const DRAG_RESISTANCE = 0.5;
const FADE_DISTANCE = 160;

interface SwipePagerProps {
  /** `step` is 1 for the next page in the reading direction, and -1 for the previous one. */
  onTurnPage: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Follows a sideways drag, and slides the next page in from the opposite edge. */
export function SwipePager({ onTurnPage, children }: SwipePagerProps): ReactElement {
  const { isRightToLeft } = useTheme();
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.2, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACING.lg, SPACING.lg])
    .failOffsetY([-SPACING.lg, SPACING.lg])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= TURN_DISTANCE) {
        playSelectionHaptic();
        onTurnPage(translationX > 0 === isRightToLeft ? 1 : -1);
        offset.set(-Math.sign(translationX) * TURN_DISTANCE);
      }
      offset.set(withSpring(0, SPRINGS.press));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={pageStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
