import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RADII, TOUCH_TARGET, withOpacity } from '@/constants/theme';
import { getListedAmount, sumCashItems } from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOverdueItems } from '@/hooks/useSchedule';
import { useRates } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { DueItemRow } from './DueItemRow';
import { OVERDUE_APPEARANCE } from './kindAppearance';

interface OverdueItemsProps {
  /** More items than this collapse into one row that expands. */
  maxRowCount: number;
  onPressItem?: (item: DueItem) => void;
}

/** Every overdue payment, in red. Renders nothing when there is none. */
export const OverdueItems = memo(function OverdueItems({
  maxRowCount,
  onPressItem,
}: OverdueItemsProps) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const items = useOverdueItems();
  const rates = useRates();
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const hasSummary = items.length > maxRowCount;
  const { total, missingCurrencies } = sumCashItems(items, rates, (item) =>
    getListedAmount(item, 'full'),
  );
  return (
    <View style={styles.frame}>
      <View style={styles.tint} />
      {hasSummary && (
        <Row
          {...(!isNarrow && OVERDUE_APPEARANCE)}
          title={t('overdue.summary', { count: items.length })}
          trailing={
            <View style={styles.total}>
              {missingCurrencies.length === 0 && (
                <Amount amount={total} currency={rates.homeCurrency} color="negative" />
              )}
              <View style={styles.chevron}>
                <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
              </View>
            </View>
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded || !hasSummary) &&
        items.map((item, index) => (
          <View key={item.id} style={(hasSummary || index > 0) && styles.divided}>
            <DueItemRow item={item} onPress={onPressItem} />
          </View>
        ))}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: withOpacity(colors.negative, 0.35),
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tint: { position: 'absolute', inset: 0, backgroundColor: withOpacity(colors.negative, 0.06) },
  divided: { borderTopWidth: 1, borderColor: withOpacity(colors.negative, 0.2) },
  total: { flexDirection: 'row', alignItems: 'center' },
  chevron: { width: TOUCH_TARGET, alignItems: 'center' },
}));
