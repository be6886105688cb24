import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/theme';

const MIN_DETAILS_WIDTH = 150;

/** Puts a round chart beside its details, or above them on a narrow screen or with large text. */
export function ChartPair({
  chart,
  children,
}: {
  chart: ReactNode;
  children: ReactNode;
}): ReactElement {
  const flexBasis = MIN_DETAILS_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {chart}
      <View style={[styles.details, { flexBasis }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  details: { flexGrow: 1, flexShrink: 1 },
});
