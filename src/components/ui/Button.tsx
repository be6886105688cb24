import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  getTint,
  RADII,
  SPACING,
  TOUCH_TARGET,
  withOpacity,
  type ColorName,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { SpringTouchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  destructive: 'negative',
  plain: 'accent',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** A 44-high pill, in place of the 52-high block. */
  isCompact?: boolean;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  const backgroundColor = {
    primary: theme.colors.accent,
    secondary: withOpacity(theme.colors.text, 0.07),
    tinted: getTint(theme, 'accent'),
    destructive: getTint(theme, 'negative'),
    plain: undefined,
  }[variant];

  return (
    <SpringTouchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor },
        variant === 'secondary' && {
          borderWidth: 1,
          borderColor: withOpacity(theme.colors.text, 0.08),
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={isCompact ? 'subtitle' : 'body'}
        weight="semibold"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: RADII.pill, gap: 6 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
