import { dequal } from 'dequal';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { TOUCH_TARGET } from '@/constants/theme';
import {
  getListedAmount,
  hasSmallerMinimum,
  isOutstanding,
  isOverdue,
  type AmountMode,
} from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOpenScheduleEntry } from '@/hooks/useOpenScheduleEntry';
import { usePayDueItem } from '@/hooks/usePayDueItem';
import { PayButton } from './PayButton';
import { ShiftNote } from './ShiftNote';
import { useDueItemAppearance } from './useDueItemAppearance';
import { useDueItemSubtitle } from './useDueItemSubtitle';

/** Returns the icon that says why the item has no pay button. */
function getStateMark(item: DueItem, isSettled: boolean): ComponentProps<typeof Icon> | null {
  if (isSettled) return item.status === 'carried' ? null : { icon: CircleCheck, color: 'positive' };
  if (item.isEstimate) return { icon: CircleDashed, color: 'textSecondary' };
  return item.isAutopay ? { icon: RefreshCw, color: 'textSecondary', size: 16 } : null;
}

function PayControl({ item, amountMode }: { item: DueItem; amountMode: AmountMode }): ReactElement {
  const { t } = useTranslation('calendar');
  const { payItem, isPaying } = usePayDueItem();
  const isSettled = !isOutstanding(item, amountMode) && !isOverdue(item);

  if (isSettled || !item.isPayable) {
    const mark = getStateMark(item, isSettled);
    return <View style={styles.slot}>{mark && <Icon {...mark} />}</View>;
  }
  const isMinimum = amountMode === 'minimum' && hasSmallerMinimum(item);
  return (
    <PayButton
      label={t(isMinimum ? 'pay.markMinimumPaid' : 'pay.markPaid', { name: item.name })}
      isPaying={isPaying}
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

/**
 * A payment with its one-tap pay button, for use in a `RowGroup`. Every write rebuilds all items, so
 * the props are compared by value.
 */
export const DueItemRow = memo(function DueItemRow({
  item,
  amountMode: requestedMode = 'full',
  isUnderDate = false,
  onPress,
}: DueItemRowProps) {
  // An overdue statement whose minimum is met can only be settled in full.
  const amountMode = isOverdue(item) && item.remainingMinimum === 0 ? 'full' : requestedMode;
  const subtitle = useDueItemSubtitle(item, { amountMode, showsDate: !isUnderDate });
  const appearance = useDueItemAppearance(item);
  const isNarrow = useIsNarrow();
  const openEntry = useOpenScheduleEntry();
  const regularColor = isOutstanding(item, amountMode) ? 'text' : 'textSecondary';

  return (
    <View>
      <Row
        {...(!isNarrow && appearance)}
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
      {isUnderDate && <ShiftNote dueDate={item} />}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({ slot: { width: TOUCH_TARGET, alignItems: 'center' } });
