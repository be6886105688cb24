import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
}

export function Badge({ label, color = 'accent', icon }: BadgeProps): ReactElement {
  const backgroundColor = getTint(useTheme(), color);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
