import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface SeriesStyle {
  label: string;
  color: ColorName;
  isDashed?: boolean;
}

export function Swatch({ color, isDashed }: Omit<SeriesStyle, 'label'>): ReactElement {
  const backgroundColor = useTheme().colors[color];
  if (!isDashed) return <View style={[styles.dot, { backgroundColor }]} />;
  return (
    <View style={styles.dashes}>
      <View style={[styles.dash, { backgroundColor }]} />
      <View style={[styles.dash, { backgroundColor }]} />
    </View>
  );
}

export function ChartLegend({ series }: { series: readonly SeriesStyle[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {series.map(({ label, color, isDashed }, index) => (
        <HStack key={index} style={styles.entry}>
          <Swatch color={color} isDashed={isDashed} />
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.entry}>
            {label}
          </Text>
        </HStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  entry: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 5, height: 2, borderRadius: RADII.pill },
});
