import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';

export function PageDots({
  count,
  activeIndex,
}: {
  count: number;
  activeIndex: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.switchTrack },
  activeDot: { width: 20, backgroundColor: colors.accent },
}));
