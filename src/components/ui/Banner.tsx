import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getTint,
  RADII,
  SPACING,
  TOUCH_TARGET,
  withOpacity,
  type ColorName,
} from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import type { LabeledAction } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  color?: ColorName;
  icon?: LucideIcon;
  action?: LabeledAction;
}

export function Banner({
  message,
  title,
  color = 'info',
  icon = Info,
  action,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.banner, { borderColor: withOpacity(theme.colors[color], 0.3) }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: getTint(theme, color) }]} />
      <Icon icon={icon} color={color} size={18} />
      <View accessible style={styles.texts}>
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text variant="subtitle">{message}</Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="subtitle" weight="semibold" color={color} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.group,
    borderWidth: 1,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  action: {
    maxWidth: '36%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
}));
