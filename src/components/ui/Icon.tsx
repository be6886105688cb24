import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { withOpacity, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Mirrors the icon in a right-to-left layout, as arrows and chevrons need. */
  isDirectional?: boolean;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isDirectional = false,
  isFilled = false,
}: IconProps) {
  const { colors, isRightToLeft } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft && styles.mirrored}>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  color = 'accent',
  size = 40,
}: IconTileProps) {
  const tileColor = useTheme().colors[color];
  return (
    <LinearGradient
      colors={[withOpacity(tileColor, 0.22), withOpacity(tileColor, 0.07)]}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.48)} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
