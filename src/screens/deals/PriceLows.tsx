import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import type { Product } from '@/domain/deals/product';
import { getWindowLow } from '@/domain/prices/priceLow';
import { PRICE_WINDOWS, YEAR_WINDOW_DAYS } from '@/domain/prices/priceTimeline';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { joinLabels } from '@/i18n/joinLabels';
import { formatLowName } from './productLabels';

/** Four tiles share a row when the screen, the labels and the amount all leave room for it. */
const SINGLE_ROW_LIMITS = { minWidth: 375, maxLabelLength: 10, maxAmountLength: 8 };

export function PriceLows({ product }: { product: Product }): ReactElement {
  const { price, currency, timeline } = product;
  const { trackedDayCount } = timeline;
  const styles = useStyles();
  const { t } = useTranslation('deals');
  const format = useFormat();
  const isNarrow = useIsNarrow(SINGLE_ROW_LIMITS.minWidth);
  const fitsSingleRow =
    trackedDayCount >= YEAR_WINDOW_DAYS &&
    !isNarrow &&
    formatLowName(t, 30).length <= SINGLE_ROW_LIMITS.maxLabelLength &&
    format.amount(price, currency).length <= SINGLE_ROW_LIMITS.maxAmountLength;

  return (
    <HStack align="stretch" wraps style={styles.grid}>
      {PRICE_WINDOWS.map((windowDays) => {
        const low = getWindowLow(timeline, windowDays);
        const isCurrent = low.price === price;
        return (
          <View
            key={windowDays}
            accessible
            style={[styles.tile, !fitsSingleRow && styles.wideTile]}
          >
            <Text variant="caption" color="textSecondary">
              {formatLowName(t, windowDays)}
            </Text>
            <Amount amount={low.price} currency={currency} weight="semibold" />
            <Text variant="caption" color={isCurrent ? 'positive' : 'textSecondary'}>
              {joinLabels([
                isCurrent ? t('lows.now') : format.monthDay(low.date),
                trackedDayCount < windowDays && t('lows.tracked', { count: trackedDayCount }),
              ])}
            </Text>
          </View>
        );
      })}
    </HStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    gap: 2,
    paddingVertical: 10,
    paddingStart: 9,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%', paddingStart: 14 },
}));
