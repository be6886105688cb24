import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { DueDate } from '@/domain/schedule';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useShiftReason } from '@/hooks/useShiftReason';

/** Says under a `Row` why its date moved. Renders nothing for a date that did not. */
export function ShiftNote({ dueDate }: { dueDate: DueDate }): ReactElement | null {
  const isNarrow = useIsNarrow();
  const describeShift = useShiftReason();
  const reason = describeShift(dueDate);
  if (reason === null) return null;
  return (
    <HStack align="flex-start" style={[styles.note, !isNarrow && styles.afterIcon]}>
      <Icon icon={CornerDownRight} color="textSecondary" size={14} isDirectional />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {reason}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: 6,
    marginTop: -6,
    paddingHorizontal: 14,
    paddingBottom: SPACING.md,
    pointerEvents: 'none',
  },
  afterIcon: { paddingStart: 46 },
  text: { flex: 1 },
});
