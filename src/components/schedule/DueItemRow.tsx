import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Amount } from '@/components/ui/Amount';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getItemColor, SPACING, TOUCH_TARGET } from '@/constants/theme';
import {
  getListedAmount,
  hasSmallerMinimum,
  isOutstanding,
  isOverdue,
  type AmountMode,
} from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { useOpenScheduleEntry } from '@/hooks/useOpenScheduleEntry';
import { usePayDueItem } from '@/hooks/usePayDueItem';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useStores } from '@/hooks/useStores';
import { KIND_APPEARANCES, type IconAppearance } from './kindAppearance';
import { useDueItemSubtitle } from './useDueItemSubtitle';

/** Below this width, in points at normal font scale, the icon leaves no room for the name. */
const MIN_WIDTH_WITH_ICON = 350;

export function useHasRoomForIcon(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_WITH_ICON;
}

function useIconAppearance(item: DueItem): IconAppearance {
  const colorIndex = useStore(
    useStores().cards,
    ({ records }) => records.find(({ card }) => card.id === item.targetId)?.card.colorIndex,
  );
  if (isOverdue(item)) return { icon: CircleAlert, iconColor: 'negative' };
  const appearance = KIND_APPEARANCES[item.kind];
  return colorIndex === undefined
    ? appearance
    : { ...appearance, iconColor: getItemColor(colorIndex) };
}

function PayControl({ item, amountMode }: { item: DueItem; amountMode: AmountMode }): ReactElement {
  const { t } = useTranslation('calendar');
  const payItem = usePayDueItem();
  const isSettled = !isOutstanding(item, amountMode) && !isOverdue(item);

  if (isSettled || !item.isPayable) {
    const isPaid = isSettled && item.status !== 'carried';
    return (
      <View style={styles.slot}>{isPaid && <Icon icon={CircleCheck} color="positive" />}</View>
    );
  }
  const isMinimum = amountMode === 'minimum' && hasSmallerMinimum(item);
  return (
    <IconButton
      icon={Check}
      label={t(isMinimum ? 'pay.markMinimumPaid' : 'pay.markPaid', { name: item.name })}
      variant="outline"
      color="accent"
      onPress={() => payItem(item, amountMode)}
    />
  );
}

interface DueItemRowProps {
  item: DueItem;
  /** What the row shows and what one tap pays. */
  amountMode?: AmountMode;
  /** Under a date heading the row gives the reason for a shift in place of the date. */
  isUnderDate?: boolean;
  /** Replaces opening the item's detail screen. */
  onPress?: (item: DueItem) => void;
}

/** A payment with its one-tap pay button, for use in a `RowGroup`. */
export const DueItemRow = memo(function DueItemRow({
  item,
  amountMode: requestedMode = 'full',
  isUnderDate = false,
  onPress,
}: DueItemRowProps) {
  // An overdue statement whose minimum is met can only be settled in full.
  const amountMode = isOverdue(item) && item.remainingMinimum === 0 ? 'full' : requestedMode;
  const subtitle = useDueItemSubtitle(item, { amountMode, showsDate: !isUnderDate });
  const appearance = useIconAppearance(item);
  const hasRoomForIcon = useHasRoomForIcon();
  const openEntry = useOpenScheduleEntry();
  const describeShift = useShiftReason();
  const shiftReason = isUnderDate ? describeShift(item) : null;
  const regularColor = isOutstanding(item, amountMode) ? 'text' : 'textSecondary';

  return (
    <View>
      <Row
        {...(hasRoomForIcon && appearance)}
        title={item.name}
        subtitle={subtitle}
        subtitleColor={isOverdue(item) ? 'negative' : 'textSecondary'}
        trailing={
          <Amount
            amount={getListedAmount(item, amountMode)}
            currency={item.currency}
            color={isOverdue(item) ? 'negative' : regularColor}
          />
        }
        control={<PayControl item={item} amountMode={amountMode} />}
        onPress={() => (onPress ?? openEntry)(item)}
      />
      {shiftReason !== null && (
        <View style={[styles.note, hasRoomForIcon && styles.noteAfterIcon]}>
          <Icon icon={CornerDownRight} color="textSecondary" size={14} isDirectional />
          <Text variant="caption" color="textSecondary" style={styles.noteText}>
            {shiftReason}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { width: TOUCH_TARGET, alignItems: 'center' },
  note: {
    flexDirection: 'row',
    gap: 6,
    marginTop: -6,
    paddingHorizontal: 14,
    paddingBottom: SPACING.md,
    pointerEvents: 'none',
  },
  noteAfterIcon: { paddingStart: 46 },
  noteText: { flex: 1 },
});
