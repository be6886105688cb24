import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Currency, MinorUnits } from '@/domain/money';
import { Swatch, type SeriesStyle } from './ChartLegend';

interface ChartHeaderProps {
  title: string;
  series: readonly SeriesStyle[];
  /** One amount per series. */
  amounts: readonly MinorUnits[];
  currency: Currency;
}

/** A legend with amounts. Its columns never wrap, so that the plot stays in place during a drag. */
export function ChartHeader({ title, series, amounts, currency }: ChartHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text weight="medium">{title}</Text>
      <HStack>
        {series.map(({ label, color }, index) => (
          <View key={label} style={styles.column}>
            <HStack>
              <Swatch color={color} />
              <Text variant="subtitle" color="textSecondary">
                {label}
              </Text>
            </HStack>
            <Amount amount={amounts[index] ?? 0} currency={currency} />
          </View>
        ))}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginTop: -SPACING.xs, marginBottom: SPACING.md },
  column: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
