import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, withOpacity } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useStores } from '@/hooks/useStores';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { dismissOfflineBanner } from '@/stores/deals/feedStore';
import { refreshFeed } from '@/stores/deals/refreshFeed';
import { useFeed, useFeedAge, useIsDealsTabSelected } from './useFeed';

/** Deals shows it after each failed fetch. Other tabs show it once a session, and only with a cache. */
export function OfflineBanner(): ReactElement | null {
  const isDealsTab = useIsDealsTabSelected();
  const isVisible = useFeed(({ hasFailed, offlineBanner, catalog }) => {
    if (!hasFailed || offlineBanner === 'dismissed') return false;
    return isDealsTab || (offlineBanner === 'first' && catalog !== null);
  });
  return isVisible ? <OfflineNotice /> : null;
}

function OfflineNotice(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const stores = useStores();
  const { t } = useTranslation(['deals', 'common']);
  const isNarrow = useIsNarrow();
  const feedAge = useFeedAge();
  const isRefreshing = useFeed((state) => state.isRefreshing);

  return (
    <View style={styles.banner}>
      {!isNarrow && <Icon icon={CloudOff} color="warning" size={18} />}
      <View accessible role="alert" style={[styles.texts, !isNarrow && styles.textsAfterIcon]}>
        <Text variant="subtitle" weight="semibold">
          {t('offline.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {feedAge ?? t('offline.noCache')}
        </Text>
      </View>
      {isRefreshing ? (
        <ActivityIndicator
          aria-label={t('feed.loading')}
          color={colors.accent}
          style={styles.retry}
        />
      ) : (
        <Button
          label={t('common:actions.retry')}
          variant="plain"
          isCompact
          onPress={() => void refreshFeed(stores)}
          style={styles.retry}
        />
      )}
      <IconButton
        icon={X}
        label={t('offline.dismiss')}
        variant="plain"
        color="textSecondary"
        onPress={() => dismissOfflineBanner(stores)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: withOpacity(colors.warning, 0.35),
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 10px 28px ${colors.shadow}`,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  textsAfterIcon: { paddingStart: SPACING.md },
  retry: { maxWidth: '38%', paddingHorizontal: SPACING.sm },
}));
