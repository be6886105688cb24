import type { ReactElement } from 'react';
import {
  PixelRatio,
  StyleSheet,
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
const FITTING_TOLERANCE = 0.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

/**
 * `adjustsFontSizeToFit` shrinks the font but not the line height. If pixel rounding leaves the frame
 * a fraction shorter than the line, no size fits and the platform falls back to 4 points.
 */
function addFittingTolerance(style: TextStyle, maxFontScale: number): TextStyle {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return { ...style, minHeight: (style.lineHeight ?? 0) * fontScale + FITTING_TOLERANCE };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  maxFontSizeMultiplier,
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
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  const textStyle = props.adjustsFontSizeToFit
    ? addFittingTolerance(StyleSheet.flatten([baseStyle, style]), maxFontScale)
    : [baseStyle, style];
  return <NativeText {...props} maxFontSizeMultiplier={maxFontScale} style={textStyle} />;
}
