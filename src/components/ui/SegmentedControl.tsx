import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  function selectOption(optionValue: Value): void {
    playSelectionHaptic();
    onChange(optionValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.thumb} />}
            <Text
              variant="subtitle"
              weight="semibold"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={2}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  thumb: {
    position: 'absolute',
    inset: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: scheme === 'dark' ? colors.border : colors.surfaceRaised,
  },
}));
