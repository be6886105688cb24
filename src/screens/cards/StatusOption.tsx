import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Contrast from 'lucide-react-native/icons/contrast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STATUS_COLORS } from '@/constants/statusColors';
import { getTint, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { CardStatus } from '@/domain/cards/cardSummary';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

const STATUS_ICONS = {
  paid: CircleCheck,
  min_paid: Contrast,
  unpaid: Circle,
  overdue: CircleAlert,
};

interface StatusOptionProps {
  status: CardStatus;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function StatusOption({
  status,
  isSelected,
  isDisabled,
  onPress,
}: StatusOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  const color = isSelected ? STATUS_COLORS[status] : 'textSecondary';
  const selectedStyle = {
    backgroundColor: getTint(theme, color),
    borderColor: theme.colors[color],
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        isNarrow && styles.halfWidth,
        isSelected && selectedStyle,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={STATUS_ICONS[status]} color={color} />
      <Text variant="caption" weight="semibold" color={isSelected ? color : 'text'} isCentered>
        {t(`status.${status}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  halfWidth: { flexBasis: '40%' },
  disabled: { opacity: 0.4 },
}));
