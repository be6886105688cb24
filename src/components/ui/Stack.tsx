import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function VStack({
  gap = 'sm',
  align,
  justify,
  isFlexible = false,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function HStack({
  align = 'center',
  wraps = false,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactElement {
  return <VStack {...props} align={align} style={[styles.row, wraps && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
