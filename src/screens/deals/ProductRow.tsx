import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { hasPriceHistory, type Product } from '@/domain/deals/product';
import { isTargetMet } from '@/domain/deals/watch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat, useRates } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { joinLabels } from '@/i18n/joinLabels';
import { FeedText } from './FeedText';
import { ProductImage } from './ProductImage';
import { formatDiscount, formatHomePrice, getProductBadge } from './productLabels';
import { Sparkline } from './Sparkline';
import { ProductStar } from './StarButtons';
import { useTargetPrice } from './useProducts';

export const ROW_IMAGE_SIZE = 60;

export const ProductRow = memo(function ProductRow({ product }: { product: Product }) {
  const { id, title, merchant, price, currency, change } = product;
  const styles = useStyles();
  const { t } = useTranslation('deals');
  const navigation = useAppNavigation();
  const format = useFormat();
  const rates = useRates();
  const isNarrow = useIsNarrow();
  const targetPrice = useTargetPrice(id);

  const badge = getProductBadge(t, product);
  const discount = formatDiscount(format, product);
  // On a narrow screen, the crossed-out price would push the badge onto a line of its own.
  const showsReferencePrice = discount !== null && !isNarrow;
  const isMet = isTargetMet(product, targetPrice);
  const origin = product.source === 'own' && t(product.isDemo ? 'sample' : 'own.label');
  const subtitle = joinLabels([origin, merchant, formatHomePrice(format, product, rates)]);
  const target =
    targetPrice !== null &&
    t(isMet ? 'target.metLabel' : 'target.label', { price: format.amount(targetPrice, currency) });

  return (
    <View>
      <Touchable
        aria-label={joinLabels([
          title,
          format.amount(price, currency),
          discount,
          badge?.label,
          subtitle,
          target,
        ])}
        onPress={() => navigation.navigate('ProductDetail', { productId: id })}
        style={styles.row}
      >
        <View>
          <ProductImage
            imageUrl={product.imageUrl}
            category={product.category}
            size={ROW_IMAGE_SIZE}
          />
          {discount !== null && (
            <View style={styles.discount}>
              <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.2}>
                {discount}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.details}>
          <FeedText
            weight="medium"
            numberOfLines={isNarrow ? 3 : 2}
            style={styles.title}
            text={title}
          />
          <View style={styles.line}>
            <Text
              variant="subtitle"
              color="textSecondary"
              numberOfLines={2}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
            {hasPriceHistory(product) && (
              <Sparkline
                timeline={product.timeline}
                color={badge?.color ?? 'gray'}
                width={isNarrow ? 40 : 64}
              />
            )}
          </View>
          {target && (
            <Text variant="subtitle" color={isMet ? 'positive' : 'info'}>
              {target}
            </Text>
          )}
          <View style={styles.priceLine}>
            <View style={styles.prices}>
              <Amount amount={price} currency={currency} variant="title" />
              {change && showsReferencePrice && (
                <Amount
                  amount={change.referencePrice}
                  currency={currency}
                  variant="caption"
                  weight="regular"
                  color="textSecondary"
                  style={styles.referencePrice}
                />
              )}
            </View>
            {badge && <Badge {...badge} />}
          </View>
        </View>
      </Touchable>
      <View style={styles.star}>
        <ProductStar product={product} variant="plain" />
      </View>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  discount: {
    position: 'absolute',
    bottom: -6,
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.positive,
  },
  details: { flex: 1, gap: 5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { marginEnd: 28 },
  subtitle: { flex: 1, minWidth: 0 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  prices: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  referencePrice: { textDecorationLine: 'line-through' },
  star: { position: 'absolute', top: -1, end: 0 },
}));
