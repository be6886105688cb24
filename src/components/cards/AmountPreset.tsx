import type { ReactElement } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, RADII, SPACING } from '@/constants/theme';
import type { Money } from '@/domain/money';
import { createStyleHook } from '@/hooks/useTheme';

interface AmountPresetProps extends Money {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** An amount that one tap puts in the payment form. */
export function AmountPreset({
  label,
  isSelected,
  onPress,
  ...money
}: AmountPresetProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.preset, isSelected && styles.selected]}
    >
      <Text variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
        {label}
      </Text>
      <Amount {...money} />
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.colors.accent, backgroundColor: getTint(theme, 'accent') },
}));
