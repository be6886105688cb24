import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

const PEAK_OPACITIES = {
  dark: { weak: 0.24, normal: 0.46, strong: 0.75 },
  light: { weak: 0.55, normal: 0.8, strong: 1 },
};

export type GlowStrength = keyof typeof PEAK_OPACITIES.dark;

/** The accent light at the top edge of every screen. */
export const Glow = memo(function Glow({ strength }: { strength: GlowStrength }) {
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  const opacity = PEAK_OPACITIES[scheme][strength];
  return (
    <View aria-hidden style={[styles.glow, { height: strength === 'strong' ? 520 : 300 }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="0%" fx="50%" fy="0%" r="100%">
            <Stop offset="0" stopColor={colors.glow} stopOpacity={opacity} />
            <Stop offset="0.4" stopColor={colors.glow} stopOpacity={opacity * 0.34} />
            <Stop offset="0.75" stopColor={colors.glow} stopOpacity={opacity * 0.07} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
