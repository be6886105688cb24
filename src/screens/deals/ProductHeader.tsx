import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import type { Product } from '@/domain/deals/product';
import { useFormat, useRates } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { joinLabels } from '@/i18n/joinLabels';
import { FeedText } from './FeedText';
import { ProductImage } from './ProductImage';
import { formatDiscount, formatHomePrice, getProductBadge } from './productLabels';

export function ProductHeader({ product }: { product: Product }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('deals');
  const format = useFormat();
  const rates = useRates();
  const badge = getProductBadge(t, product);
  const badgeLabel = joinLabels([formatDiscount(format, product), badge?.label]);
  const homePrice = formatHomePrice(format, product, rates);
  const rateDate = rates.quotes[product.currency]?.date;

  return (
    <HStack gap="lg" align="flex-start">
      <ProductImage imageUrl={product.imageUrl} category={product.category} size={72} />
      <VStack gap="xs" isFlexible>
        <FeedText role="heading" variant="title" text={product.title} />
        <HStack wraps style={styles.price}>
          <Amount amount={product.price} currency={product.currency} variant="hero" />
          {badgeLabel !== '' && (
            <View style={styles.badge}>
              <Badge label={badgeLabel} color={badge?.color ?? 'positive'} />
            </View>
          )}
        </HStack>
        {homePrice !== null && rateDate !== undefined && (
          <Text variant="subtitle" color="textSecondary">
            {t('product.homePrice', { price: homePrice, date: format.monthDay(rateDate) })}
          </Text>
        )}
      </VStack>
    </HStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  price: { rowGap: 2 },
  // A badge's tint keeps its contrast over the surface, but not over the glow.
  badge: { maxWidth: '100%', borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
