import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { Footnote, SectionHeader } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import type { Account } from '@/domain/ledger/accounts';
import type { PlannedRow } from '@/domain/statements/planImport';
import type { RejectedRow } from '@/domain/statements/statement';
import type { ImportPreview } from '@/stores/statementImport/previewImport';
import { PlannedRowItem, RejectedRowItem } from './ReviewRows';

const PREVIEW_ROW_COUNT = 20;
const TABS = ['preview', 'duplicates', 'rejected'] as const;

type Tab = (typeof TABS)[number];

interface ReviewListProps {
  header: ReactElement;
  preview: ImportPreview | null;
  account: Account | undefined;
  forcedIndexes: ReadonlySet<number>;
  onForcedIndexesChange: (indexes: ReadonlySet<number>) => void;
}

/** The first rows, every duplicate or every rejected row, under the review's other controls. */
export function ReviewList({
  header,
  preview,
  account,
  forcedIndexes,
  onForcedIndexesChange,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation('statementImport');
  const contentPadding = useContentPadding();
  const [chosenTab, setChosenTab] = useState<Tab>('preview');
  const lists = useMemo(() => {
    const rows = preview?.rows ?? [];
    return {
      preview: rows.slice(0, PREVIEW_ROW_COUNT),
      duplicates: rows.filter((row) => row.duplicateKind !== null),
      rejected: preview?.rejectedRows ?? [],
    };
  }, [preview]);
  const tabs = TABS.filter((name) => lists[name].length > 0);
  const tab = tabs.includes(chosenTab) ? chosenTab : tabs[0];
  const items: (PlannedRow | RejectedRow)[] = tab ? lists[tab] : [];

  function toggleRow(index: number): void {
    const indexes = new Set(forcedIndexes);
    if (!indexes.delete(index)) indexes.add(index);
    onForcedIndexesChange(indexes);
  }

  const hasForcedAll = forcedIndexes.size === lists.duplicates.length;
  const toggleAll = {
    label: t(hasForcedAll ? 'rows.skipAll' : 'rows.importAll'),
    onPress: () =>
      onForcedIndexesChange(new Set(hasForcedAll ? [] : lists.duplicates.map((row) => row.index))),
  };

  const listHeader = (
    <View>
      {header}
      {tab && (
        <View style={styles.tabs}>
          {tabs.length > 1 && (
            <ChipBar>
              {tabs.map((name) => (
                <Chip
                  key={name}
                  label={t(`rows.tabs.${name}`, { total: lists[name].length })}
                  isSelected={name === tab}
                  onPress={() => setChosenTab(name)}
                />
              ))}
            </ChipBar>
          )}
          <SectionHeader
            title={t(`rows.titles.${tab}`)}
            action={tab === 'duplicates' ? toggleAll : undefined}
          />
        </View>
      )}
    </View>
  );

  const hiddenCount = (preview?.rows.length ?? 0) - items.length;
  const listFooter = tab === 'preview' && hiddenCount > 0 && (
    <View style={styles.tabs}>
      <Footnote>{t('rows.more', { count: hiddenCount })}</Footnote>
    </View>
  );

  return (
    <FlashList
      data={items}
      CellRendererComponent={ListCell}
      extraData={forcedIndexes}
      getItemType={(item) => ('reason' in item ? 'rejected' : 'planned')}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {'reason' in item ? (
            <RejectedRowItem row={item} />
          ) : (
            account && (
              <PlannedRowItem
                row={item}
                account={account}
                isForced={forcedIndexes.has(item.index)}
                onToggle={() => toggleRow(item.index)}
              />
            )
          )}
        </RowGroupItem>
      )}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter || null}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: SPACING.md },
});
