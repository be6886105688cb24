import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardTile } from '@/components/cards/CardTile';
import { ListCell } from '@/components/ui/ListCell';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useContentPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import type { DebtSegment } from '@/constants/routes/loans';
import { SPACING } from '@/constants/theme';
import { useCardLimitUsage } from '@/hooks/useCardSummaries';
import { usePlanUsage } from '@/hooks/usePlanUsage';
import { useSubscriptionUsage } from '@/hooks/useSubscriptionUsage';
import { LoanTile } from './LoanTile';
import { RewardRow } from './RewardRow';
import { SegmentEmptyState } from './SegmentEmptyState';
import type { SegmentRow } from './segmentRows';
import { SegmentTotals } from './SegmentTotals';
import { SubscriptionRow } from './SubscriptionRow';
import { ToolTiles } from './ToolTiles';
import { useSegmentRows } from './useSegmentRows';

/** About one card. Every row within this distance mounts when the segment changes. */
const DRAW_DISTANCE = 150;

/** One list serves every segment, so that a switch keeps its header and recycles its rows. */
export const SegmentList = memo(function SegmentList({ segment }: { segment: DebtSegment }) {
  const { t } = useTranslation(['debts', 'subscriptions', 'rewards']);
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<SegmentRow>>(null);
  const rows = useSegmentRows(segment);
  const readOnlyCardIds = useCardLimitUsage().readOnlyIds;
  const readOnlyPlanIds = usePlanUsage().readOnlyIds;
  const readOnlySubscriptionIds = useSubscriptionUsage().readOnlyIds;

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [segment]);

  const renderRow = useCallback(
    ({ item: row }: { item: SegmentRow }) => {
      if (row.type === 'heading') return <SectionHeader title={t(row.key)} />;
      if (row.type === 'card' || row.type === 'loan') {
        return (
          <View style={styles.spaced}>
            {row.type === 'card' ? (
              <CardTile summary={row.summary} isReadOnly={readOnlyCardIds.has(row.key)} />
            ) : (
              <LoanTile summary={row.summary} isReadOnly={readOnlyPlanIds.has(row.key)} />
            )}
          </View>
        );
      }
      return (
        <View style={row.isLast && styles.spaced}>
          <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            {row.type === 'subscription' ? (
              <SubscriptionRow
                subscription={row.subscription}
                nextDate={row.nextDate}
                isReadOnly={readOnlySubscriptionIds.has(row.key)}
              />
            ) : (
              <RewardRow reward={row.reward} />
            )}
          </RowGroupItem>
        </View>
      );
    },
    [t, readOnlyCardIds, readOnlyPlanIds, readOnlySubscriptionIds],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      CellRendererComponent={ListCell}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={
        <VStack gap="md" style={styles.spaced}>
          <ToolTiles />
          {rows.length > 0 ? (
            <SegmentTotals segment={segment} />
          ) : (
            <SegmentEmptyState segment={segment} />
          )}
        </VStack>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
});

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACING.md } });
