import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Applies while the chip is not selected. */
  iconColor?: ColorName;
  /** Leave it out for a chip that only navigates. */
  isSelected?: boolean;
  /** `radio` for one of several choices, `checkbox` for an independent filter. */
  selectionRole?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'textSecondary',
  isSelected,
  selectionRole = 'radio',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textSecondary';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={isSelected ? color : iconColor} size={15} />}
        <Text
          variant="subtitle"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls its children sideways, from screen edge to screen edge. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { flexShrink: 1 },
  target: { maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
