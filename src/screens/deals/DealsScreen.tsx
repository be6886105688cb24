import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsDealsTabSelected } from '@/components/deals/useFeed';
import { AddButton } from '@/components/ui/AddButton';
import { TabScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TabRoutes } from '@/constants/routes';
import { DEAL_SEGMENTS } from '@/constants/routes/deals';
import { SPACING } from '@/constants/theme';
import { PRODUCT_SORTS, type ProductSort } from '@/domain/deals/productSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { refreshFeed } from '@/stores/deals/refreshFeed';
import { OffersSegment } from './OffersSegment';
import { ProductsSegment } from './ProductsSegment';
import { SavedSegment } from './SavedSegment';
import { SegmentPane } from './SegmentPane';
import { useOpenSegment } from './useOpenSegment';

export function DealsScreen({ route }: BottomTabScreenProps<TabRoutes, 'Deals'>): ReactElement {
  const { t } = useTranslation(['deals', 'common']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const openSegment = useOpenSegment();
  const isSelected = useIsDealsTabSelected();
  const [sort, setSort] = useState<ProductSort>('discount');
  const listSort = useDeferredValue(sort);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const segment = DEAL_SEGMENTS.find((name) => name === route.params?.segment) ?? 'products';

  useEffect(() => {
    if (isSelected) void refreshFeed(stores);
  }, [isSelected, stores]);

  const actions = segment === 'products' && (
    <>
      <IconButton
        icon={ArrowDownUp}
        label={t('sort.title')}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <AddButton
        accessibilityLabel={t('own.add')}
        onPress={() => navigation.navigate('ProductForm')}
      />
    </>
  );

  return (
    <TabScreen title={t('common:tabs.deals')} actions={actions} isScrollable={false}>
      <View style={styles.segments}>
        <SegmentedControl
          label={t('common:tabs.deals')}
          options={DEAL_SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={openSegment}
        />
      </View>
      <View style={styles.panes}>
        <SegmentPane isSelected={segment === 'products'}>
          <ProductsSegment sort={listSort} />
        </SegmentPane>
        <SegmentPane isSelected={segment === 'offers'}>
          <OffersSegment />
        </SegmentPane>
        <SegmentPane isSelected={segment === 'saved'}>
          <SavedSegment />
        </SegmentPane>
      </View>
      {isSortSheetOpen && (
        <OptionSheet
          title={t('sort.title')}
          options={PRODUCT_SORTS.map((value) => ({
            value,
            label: t(`sort.${value}.ranked`),
            subtitle: t(`sort.${value}.hint`),
          }))}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  panes: { flex: 1 },
});
