import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import { RADII, withOpacity } from '@/constants/theme';
import { isTargetMet } from '@/domain/deals/watch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStyleHook } from '@/hooks/useTheme';
import { joinLabels } from '@/i18n/joinLabels';
import { useOpenSegment } from './useOpenSegment';
import { useWatchedProducts } from './useProducts';

/** Opens the one product that is at or under its target, or Saved when there are several. */
export const TargetReachedCard = memo(function TargetReachedCard() {
  const styles = useStyles();
  const { t } = useTranslation('deals');
  const navigation = useAppNavigation();
  const openSegment = useOpenSegment();
  const products = useWatchedProducts()
    .filter(({ product, watch }) => isTargetMet(product, watch.targetPrice))
    .map(({ product }) => product);
  const [product] = products;
  if (!product) return null;

  return (
    <View style={styles.card}>
      <View style={styles.tint} />
      {products.length === 1 ? (
        <Row
          icon={BellRing}
          iconColor="positive"
          title={t('drops.target.title')}
          subtitle={joinLabels([product.isDemo && t('sample'), product.title])}
          trailing={<Amount amount={product.price} currency={product.currency} color="positive" />}
          onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
        />
      ) : (
        <Row
          icon={BellRing}
          iconColor="positive"
          title={t('target.reachedCount', { targetCount: products.length })}
          showsChevron
          onPress={() => openSegment('saved')}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: withOpacity(colors.positive, 0.3),
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tint: { position: 'absolute', inset: 0, backgroundColor: withOpacity(colors.positive, 0.05) },
}));
