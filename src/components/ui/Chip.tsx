import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Scrolls the enclosing `ChipBar`, if there is one, to a chip. */
const RevealChipContext = createContext<((chip: View) => void) | null>(null);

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
  const chipRef = useRef<View>(null);
  const revealChip = useContext(RevealChipContext);

  useEffect(() => {
    if (isSelected && selectionRole === 'radio' && chipRef.current) revealChip?.(chipRef.current);
  }, [isSelected, selectionRole, revealChip]);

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
      <View ref={chipRef} style={[styles.chip, isSelected && styles.selected]}>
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

/** Scrolls its children sideways, from screen edge to screen edge, and centers the selected chip. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isRightToLeft } = useTheme();
  const { width: barWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const revealChip = useCallback(
    (chip: View) => {
      // The platforms disagree on the origin of a right-to-left scroll offset.
      if (isRightToLeft || !contentRef.current) return;
      chip.measureLayout(contentRef.current, (x, _y, width) =>
        scrollRef.current?.scrollTo({ x: Math.max(0, x + (width - barWidth) / 2) }),
      );
    },
    [isRightToLeft, barWidth],
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
    >
      <View ref={contentRef} collapsable={false} style={styles.barContent}>
        <RevealChipContext value={revealChip}>{children}</RevealChipContext>
      </View>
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
  barContent: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
