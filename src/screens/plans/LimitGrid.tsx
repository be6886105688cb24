import { LIMITED_RESOURCES, TIER_LIMITS, type LimitedResource, type Tier } from '@duemap/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface LimitGridProps {
  tier: Tier;
  isCurrent: boolean;
  usedCounts: Record<LimitedResource, number>;
}

/** A tier's four limits, each beside the present usage. */
export function LimitGrid({ tier, isCurrent, usedCounts }: LimitGridProps): ReactElement {
  const { t } = useTranslation('tiers');
  return (
    <View style={styles.grid}>
      {LIMITED_RESOURCES.map((resource) => {
        const limit = TIER_LIMITS[tier][resource];
        const used = usedCounts[resource];
        const isFull = isCurrent && used >= limit;
        const label = t(`resources.${resource}`);
        return (
          <View key={resource} accessible style={styles.cell}>
            <Text variant="subtitle" color="textSecondary" numberOfLines={1}>
              {label}
            </Text>
            <Text weight="semibold" color={isFull ? 'warning' : 'text'}>
              {limit === Infinity ? t('unlimited') : t('usage', { used, limit })}
            </Text>
            {limit !== Infinity && (
              <ProgressBar
                ratio={used / limit}
                label={label}
                color={isFull ? 'warning' : 'accent'}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1, gap: 2 },
});
