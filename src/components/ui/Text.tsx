import type { ReactElement } from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';
import { mapValues } from '@/domain/collections';
import { createStyleHook } from '@/hooks/useTheme';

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
function getFittingStyle(style: StyleProp<TextStyle>, maxFontScale: number): TextStyle {
  const { lineHeight = 0 } = StyleSheet.flatten(style);
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return { minHeight: lineHeight * fontScale + FITTING_TOLERANCE };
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
  const styles = useStyles();
  const weightStyle = useWeightStyles()[weight ?? TEXT_VARIANTS[variant].weight];
  const colorStyle = useColorStyles()[color];
  const textStyle = [
    styles[variant],
    weightStyle,
    colorStyle,
    isCentered && styles.centered,
    style,
  ];
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyle, props.adjustsFontSizeToFit && getFittingStyle(textStyle, maxFontScale)]}
    />
  );
}

const useStyles = createStyleHook(({ lineHeightRatio, isRightToLeft }) => ({
  ...mapValues(TEXT_VARIANTS, ({ size }): TextStyle => ({
    fontSize: size,
    lineHeight: Math.round(size * lineHeightRatio),
    // Aligns a Latin name with the Arabic text around it.
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
  })),
  centered: { textAlign: 'center' as const },
}));

const useWeightStyles = createStyleHook(({ fonts }) =>
  mapValues(fonts, (fontFamily) => ({ fontFamily })),
);

const useColorStyles = createStyleHook(({ colors }) => mapValues(colors, (color) => ({ color })));
