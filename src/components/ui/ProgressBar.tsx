import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, withOpacity, type ColorName } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  ratio: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ ratio, label, color = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const percent = Math.min(1, Math.max(0, ratio)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {percent > 0 && <View style={[styles.fill, { backgroundColor, width: `${percent}%` }]} />}
    </View>
  );
}

const BAR_HEIGHT = 6;

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: withOpacity(colors.text, 0.1),
  },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
}));
