import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';

export interface SegmentProps {
  /** Scrolls with the list, above it. */
  header: ReactElement;
  onAdd: () => void;
}

interface ItemGroup<Item> {
  title?: string;
  items: readonly Item[];
}

interface SegmentListProps<Item> extends Pick<SegmentProps, 'header'> {
  groups: readonly ItemGroup<Item>[];
  total: ReactElement;
  emptyState: ReactElement;
  /** `rows` joins the items of a group with hairlines; `cards` spaces them. */
  layout: 'rows' | 'cards';
  getItemId: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

interface Entry<Item> {
  item: Item;
  title: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

function listEntries<Item>({ title, items }: ItemGroup<Item>): Entry<Item>[] {
  return items.map((item, index) => ({
    item,
    title: index === 0 ? title : undefined,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

export function SegmentList<Item>({
  header,
  groups,
  total,
  emptyState,
  layout,
  getItemId,
  renderItem,
}: SegmentListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const entries = useMemo(() => groups.flatMap(listEntries), [groups]);

  function renderEntry({ item, title, isFirst, isLast }: Entry<Item>): ReactElement {
    return (
      <View style={(layout === 'cards' || isLast) && styles.spaced}>
        {title !== undefined && <SectionHeader title={title} />}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </RowGroupItem>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={({ item }) => getItemId(item)}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={
        <VStack gap="md" style={styles.spaced}>
          {header}
          {entries.length > 0 ? total : emptyState}
        </VStack>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACING.md } });
