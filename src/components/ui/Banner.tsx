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
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import type { LabeledAction } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Beyond this many characters, the action moves under the message and leaves it the full width. */
const MAX_SIDE_BY_SIDE_LENGTHS = { narrow: 56, regular: 72 };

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
  const maxLength = MAX_SIDE_BY_SIDE_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const isStacked = action && message.length + action.label.length > maxLength;
  return (
    <View style={[styles.banner, { borderColor: withOpacity(theme.colors[color], 0.3) }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: getTint(theme, color) }]} />
      <Icon icon={icon} color={color} size={18} />
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View accessible style={isStacked ? styles.textsOverAction : styles.texts}>
          {title !== undefined && <Text weight="semibold">{title}</Text>}
          <Text variant="subtitle">{message}</Text>
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, !isStacked && styles.sideAction]}
          >
            <Text variant="subtitle" weight="semibold" color={color} isCentered={!isStacked}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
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
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedBody: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  textsOverAction: { gap: 2, paddingTop: SPACING.md },
  sideAction: { maxWidth: '40%' },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
}));
