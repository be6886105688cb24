import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const { size, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const baseStyle: TextStyle = {
    color: theme.colors[color],
    fontFamily: theme.fonts[weight ?? defaultWeight],
    fontSize: size,
    lineHeight: Math.round(size * theme.lineHeightRatio),
    textAlign: isCentered ? 'center' : undefined,
    // Aligns a Latin name with the Arabic text around it.
    writingDirection: theme.isRightToLeft ? 'rtl' : 'ltr',
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} style={[baseStyle, style]} />
  );
}
