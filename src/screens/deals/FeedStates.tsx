import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeed } from '@/components/deals/useFeed';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { HStack, VStack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';
import { refreshFeed } from '@/stores/deals/refreshFeed';
import { ROW_IMAGE_SIZE } from './ProductRow';

const SKELETON_TITLE_WIDTHS = ['72%', '55%', '80%', '62%', '70%'] as const;

function ListSkeleton(): ReactElement {
  const { t } = useTranslation('deals');
  return (
    <Skeleton label={t('feed.loading')}>
      <View style={styles.heading}>
        <SkeletonBlock width="40%" />
      </View>
      <RowGroup>
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <HStack key={width} gap="md" style={styles.row}>
            <SkeletonBlock width={ROW_IMAGE_SIZE} height={ROW_IMAGE_SIZE} />
            <VStack gap="md" isFlexible>
              <SkeletonBlock width={width} />
              <SkeletonBlock width="35%" height={10} />
              <SkeletonBlock width="45%" height={14} />
            </VStack>
          </HStack>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

/** Stands in for feed content that is not on the device: a skeleton, or Retry after a failure. */
export function MissingFeedState(): ReactElement {
  const { t } = useTranslation(['deals', 'common']);
  const stores = useStores();
  const isUnreachable = useFeed((state) => state.hasFailed && !state.isRefreshing);
  // The offline banner has its own Retry, and covers this one on a small screen.
  const isBannerDismissed = useFeed((state) => state.offlineBanner === 'dismissed');
  if (!isUnreachable) return <ListSkeleton />;
  const retry = { label: t('common:actions.retry'), onPress: () => void refreshFeed(stores) };
  return (
    <EmptyState
      icon={CloudOff}
      iconColor="warning"
      title={t('offline.emptyTitle')}
      message={t('offline.emptyMessage')}
      action={isBannerDismissed ? retry : undefined}
    />
  );
}

export function NoMatchState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation('deals');
  return (
    <EmptyState
      icon={SearchX}
      iconColor="gray"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 18, paddingHorizontal: SPACING.xs },
  row: { paddingHorizontal: SPACING.md, paddingVertical: 18 },
});
