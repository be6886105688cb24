import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTint, RADII, SPACING, withOpacity, type ColorName } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { SpringTouchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Fades this color in from the top corner at the start. */
  tint?: ColorName;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tint,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const content = (
    <>
      {tint && (
        <LinearGradient
          colors={[getTint(theme, tint), withOpacity(theme.colors[tint], 0)]}
          start={{ x: theme.isRightToLeft ? 1 : 0, y: 0 }}
          end={{ x: 0.5, y: 0.9 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <SpringTouchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {content}
    </SpringTouchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg + 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
