import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, TOUCH_TARGET, withOpacity, type ColorName } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `header` is a filled 44 circle, `outline` a 36 ring for rows, `plain` the bare icon. */
  variant?: 'header' | 'outline' | 'plain';
  color?: ColorName;
  isDirectional?: boolean;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  variant = 'header',
  isDisabled = false,
  ...iconProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, variant === 'header' && styles.header, isDisabled && styles.disabled]}
    >
      {variant === 'outline' && <View style={styles.ring} />}
      <Icon {...iconProps} size={variant === 'outline' ? 18 : 20} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  header: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  ring: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: withOpacity(colors.text, 0.14),
  },
  disabled: { opacity: 0.35 },
}));
