import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/charts/ChartLegend';
import { DonutChart } from '@/components/charts/DonutChart';
import { Amount } from '@/components/ui/Amount';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import type { SpendingShare } from '@/domain/insights/spendingShares';
import { sumBy } from '@/domain/money';
import { useFormat, useSetting } from '@/hooks/useStores';
import { ChartPair } from './ChartPair';

/** Larger totals fit in the donut's hole only in compact form. */
const MAX_FULL_TOTAL = 999_999_00;

export interface SpendingSlice extends SpendingShare {
  label: string;
  color: ColorName;
  onPress: () => void;
}

export function SpendingDonut({ slices }: { slices: readonly SpendingSlice[] }): ReactElement {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const total = sumBy(slices, ({ amount }) => amount);
  const shares = slices.map(({ label, ratio }) => `${label} ${format.percent(ratio)}`).join(', ');

  const donut = (
    <DonutChart
      size={140}
      slices={slices.map(({ amount, color, onPress }) => ({ value: amount, color, onPress }))}
      summary={t('spending.summary', { total: format.amount(total, currency), shares })}
    >
      <Text weight="medium" numberOfLines={1} adjustsFontSizeToFit>
        {total > MAX_FULL_TOTAL
          ? format.compactAmount(total, currency)
          : format.amount(total, currency, { hidesCents: true })}
      </Text>
    </DonutChart>
  );

  return (
    <ChartPair chart={donut}>
      {slices.map(({ label, color, amount, ratio, onPress }) => (
        <Touchable key={color} onPress={onPress} style={styles.entry}>
          <Swatch color={color} />
          <VStack gap="none" isFlexible>
            <Text variant="subtitle" weight="medium" numberOfLines={1}>
              {label}
            </Text>
            <Amount
              amount={amount}
              currency={currency}
              variant="caption"
              weight="regular"
              color="textSecondary"
            />
          </VStack>
          <Text variant="subtitle" color="textSecondary">
            {format.percent(ratio)}
          </Text>
        </Touchable>
      ))}
    </ChartPair>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
