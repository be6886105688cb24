import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { DAYS_PER_WEEK } from '@/domain/dates';

const MAX_SIDE_PADDING = 6;
const BORDER_WIDTH = 1;

interface WeekColumnsCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that fits seven touch targets. On a narrow phone it extends over the screen's gutters. */
export function WeekColumnsCard({ children, style }: WeekColumnsCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const spareWidth = (width - DAYS_PER_WEEK * TOUCH_TARGET) / 2 - SPACING.gutter - BORDER_WIDTH;
  const widthStyle =
    spareWidth < 0
      ? styles.fullWidth
      : { paddingHorizontal: Math.min(spareWidth, MAX_SIDE_PADDING) };
  return <Card style={[styles.card, widthStyle, style]}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  fullWidth: {
    marginHorizontal: -SPACING.gutter,
    paddingHorizontal: MAX_SIDE_PADDING,
    borderStartWidth: 0,
    borderEndWidth: 0,
    borderRadius: 0,
  },
});
