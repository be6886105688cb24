import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useFeedAge } from '@/components/deals/useFeed';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Offer } from '@/domain/deals/offer';
import type { Product } from '@/domain/deals/product';
import type { PriceDrop } from '@/domain/deals/watch';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { refreshFeed } from '@/stores/deals/refreshFeed';
import { OfferRow } from './OfferRow';
import { PriceDropRow } from './PriceDropRow';
import { ProductRow } from './ProductRow';

/** Each keystroke of a search can redraw every mounted row, so few are kept off screen. */
const DRAW_DISTANCE = 150;

type DealItem = Product | Offer | PriceDrop;

interface DealSection {
  title: string;
  items: readonly DealItem[];
}

interface Entry {
  key: string;
  /** A section's title, or one of its rows. */
  content: string | DealItem;
  /** The first title of the list, or the first row of a section. */
  isFirst: boolean;
  isLast: boolean;
}

function listEntries(sections: readonly DealSection[]): Entry[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }, sectionIndex) => [
      { key: title, content: title, isFirst: sectionIndex === 0, isLast: false },
      ...items.map((item, index) => ({
        key: `${title}:${item.id}`,
        content: item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

function FeedAge(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.feedAge}>
      {useFeedAge()}
    </Text>
  );
}

function getEntryKey({ key }: Entry): string {
  return key;
}

/** A cell is recycled only for an entry of its own type. */
function getEntryType({ content }: Entry): string {
  if (typeof content === 'string') return 'title';
  return 'timeline' in content ? 'product' : 'other';
}

function renderRow(item: DealItem): ReactElement {
  if ('timeline' in item) return <ProductRow product={item} />;
  return 'isSaved' in item ? <OfferRow offer={item} /> : <PriceDropRow drop={item} />;
}

function renderEntry({ item: { content, isFirst, isLast } }: { item: Entry }): ReactElement {
  if (typeof content === 'string') {
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader title={content} trailing={isFirst && <FeedAge />} />
      </View>
    );
  }
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      {renderRow(content)}
    </RowGroupItem>
  );
}

interface DealListProps {
  /** Memoized by the caller. Empty sections are left out. */
  sections: readonly DealSection[];
  header: ReactNode;
  emptyState: ReactElement;
  /** The list returns to its top when this changes. */
  order?: string;
}

/** The list of each segment, with the feed's age and pull to refresh. */
export function DealList({ sections, header, emptyState, order }: DealListProps): ReactElement {
  const stores = useStores();
  const { colors } = useTheme();
  const { run, isRunning } = useAction();
  const entries = useMemo(() => listEntries(sections), [sections]);
  const listRef = useRef<FlashListRef<Entry>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [order]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      ListHeaderComponent={<VStack>{header}</VStack>}
      ListEmptyComponent={emptyState}
      // A new sort or filter must not scroll after the row that was on top.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={useContentPadding()}
      refreshControl={
        <RefreshControl
          refreshing={isRunning}
          onRefresh={() => void run(() => refreshFeed(stores))}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: SPACING.xs },
  feedAge: { maxWidth: '50%' },
});
