import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADII } from '@/constants/theme';
import { countDaysInMonth, getDayOfMonth } from '@/domain/dates';
import { useToday } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';

/** A budget's progress, with a mark where an even pace would be at the end of today. */
export function BudgetBar(props: ComponentProps<typeof ProgressBar>): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const elapsedPercent = (100 * getDayOfMonth(today)) / countDaysInMonth(today);
  return (
    <View>
      <ProgressBar {...props} />
      <View style={[styles.mark, { start: `${elapsedPercent}%` }]} />
    </View>
  );
}

const MARK_WIDTH = 2;

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: MARK_WIDTH,
    marginStart: -MARK_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
