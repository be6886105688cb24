import type { Language } from '@duemap/contracts';

const DARK_COLORS = {
  background: '#0C0C0C',
  surface: '#141414',
  surfaceRaised: '#1C1C1E',
  border: '#252525',
  text: '#F5F5F7',
  textSecondary: '#9A9AA0',
  accent: '#D97757',
  onAccent: '#0C0C0C',
  negative: '#FF6259',
  positive: '#04D361',
  warning: '#FF9F0A',
  info: '#4DA3FF',
  heat1: '#35211A',
  heat2: '#633424',
  heat3: '#9C4C32',
  heat4: '#F0926F',
  purple: '#B873F9',
  yellow: '#FBBF24',
  cyan: '#06B6D4',
  pink: '#F472B6',
  lime: '#BEF264',
  gray: '#9CA3AF',
  glow: '#D97757',
  scrim: '#000000A6',
  shadow: '#00000066',
  switchTrack: '#48484C',
  switchThumb: '#FFFFFF',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#F7F4F1',
  surface: '#FFFFFF',
  surfaceRaised: '#EFEAE6',
  border: '#E4DED9',
  text: '#1A1614',
  textSecondary: '#69635F',
  accent: '#AE4A29',
  onAccent: '#FFFFFF',
  negative: '#C4271D',
  positive: '#0A7A3D',
  warning: '#925800',
  info: '#0B62C4',
  heat1: '#FBE9E1',
  heat2: '#F4C7B4',
  heat3: '#E69A7C',
  heat4: '#A8482A',
  purple: '#7E22CE',
  yellow: '#8A6100',
  cyan: '#0B6C86',
  pink: '#BE185D',
  lime: '#47730E',
  gray: '#565F6C',
  glow: '#EDBBA8',
  scrim: '#1A161473',
  shadow: '#1A161424',
  switchTrack: '#B9B1AB',
  switchThumb: '#FFFFFF',
};

/** The colors of cards and categories, in the order of their `colorIndex`. */
export const ITEM_COLORS = ['purple', 'yellow', 'cyan', 'pink', 'lime', 'accent', 'gray'] as const;

export function getItemColor(colorIndex: number): ColorName {
  return ITEM_COLORS[colorIndex % ITEM_COLORS.length] ?? 'accent';
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const RADII = { tile: 12, button: 16, group: 18, card: 24, sheet: 34, pill: 999 } as const;

/** Slightly under a seventh, so that rounding never wraps the last of seven columns. */
export const SEVENTH_WIDTH = '14.28%';

export const TOUCH_TARGET = 44;

export const SPRINGS = {
  press: { damping: 16, stiffness: 250, mass: 0.42 },
  entry: { damping: 16, stiffness: 195, mass: 1.05 },
  tabIndicator: { damping: 15, stiffness: 185, mass: 1.08 },
  cardStack: { damping: 15, stiffness: 120, mass: 0.8 },
} as const;

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

const LATIN_FONTS: Record<FontWeight, string> = {
  regular: 'AROneSans_400Regular',
  medium: 'AROneSans_500Medium',
  semibold: 'AROneSans_600SemiBold',
  bold: 'AROneSans_700Bold',
};

const ARABIC_FONTS: Record<FontWeight, string> = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};

export const TEXT_VARIANTS = {
  hero: { size: 34, weight: 'regular' },
  headline: { size: 32, weight: 'semibold' },
  figure: { size: 26, weight: 'regular' },
  tabTitle: { size: 22, weight: 'semibold' },
  large: { size: 20, weight: 'regular' },
  title: { size: 17, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  subtitle: { size: 13, weight: 'regular' },
  caption: { size: 12, weight: 'regular' },
  /** Only for calendar cells, chart axes and tab labels. */
  micro: { size: 11, weight: 'medium' },
} as const satisfies Record<string, { size: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
  fonts: Record<FontWeight, string>;
  lineHeightRatio: number;
  isRightToLeft: boolean;
}

export function createTheme(scheme: Theme['scheme'], language: Language): Theme {
  const isArabic = language === 'ar';
  return {
    scheme,
    colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    fonts: isArabic ? ARABIC_FONTS : LATIN_FONTS,
    lineHeightRatio: isArabic ? 1.5 : 1.32,
    isRightToLeft: isArabic,
  };
}

/** Returns the `#RRGGBB` `color` at `opacity`, from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

/** Returns the fill behind text of color `name`. It keeps a contrast of 4.5:1. */
export function getTint(theme: Theme, name: ColorName): string {
  return withOpacity(theme.colors[name], theme.scheme === 'dark' ? 0.14 : 0.07);
}

/** The fill of a day by heat level, and the text color that keeps its contrast on that fill. */
export const HEAT_COLORS = [
  { fill: 'surfaceRaised', text: 'text' },
  { fill: 'heat1', text: 'text' },
  { fill: 'heat2', text: 'text' },
  { fill: 'heat3', text: 'text' },
  { fill: 'heat4', text: 'onAccent' },
] as const satisfies readonly { fill: ColorName; text: ColorName }[];
