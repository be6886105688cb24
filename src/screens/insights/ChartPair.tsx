import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

/** Puts a round chart beside its details, or above them on a narrow screen. */
export function ChartPair({
  chart,
  children,
}: {
  chart: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.pair}>
      {chart}
      <View style={styles.details}>{children}</View>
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
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
