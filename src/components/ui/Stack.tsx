import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';
import { mapValues } from '@/domain/collections';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

function toViewProps(
  { gap = 'sm', align, justify, isFlexible, style, ...viewProps }: StackProps,
  baseStyle?: ViewProps['style'],
): ViewProps {
  return {
    ...viewProps,
    style: [
      baseStyle,
      gapStyles[gap],
      align && { alignItems: align },
      justify && { justifyContent: justify },
      isFlexible && styles.flexible,
      style,
    ],
  };
}

export function VStack(props: StackProps): ReactElement {
  return <View {...toViewProps(props)} />;
}

export function HStack({ wraps, ...props }: StackProps & { wraps?: boolean }): ReactElement {
  return <View {...toViewProps(props, [styles.row, wraps && styles.wrapping])} />;
}

const gapStyles = StyleSheet.create(mapValues({ ...SPACING, none: 0 }, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
