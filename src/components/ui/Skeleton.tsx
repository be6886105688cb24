import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, withOpacity } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 800;
const DIMMED_OPACITY = 0.5;

interface SkeletonProps {
  /** Names what is loading, for screen readers. */
  label: string;
  /** `SkeletonBlock`s in the shape of the content. */
  children: ReactNode;
}

export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width, height = 12 }: SkeletonBlockProps): ReactElement {
  const backgroundColor = withOpacity(useTheme().colors.text, 0.1);
  return <View style={{ width, height, backgroundColor, borderRadius: RADII.button }} />;
}
