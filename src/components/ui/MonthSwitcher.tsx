import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, type YearMonth } from '@/domain/dates';
import { useFormat } from '@/hooks/useStores';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';

interface MonthSwitcherProps {
  month: YearMonth;
  maxMonth?: YearMonth;
  onChange: (month: YearMonth) => void;
}

export function MonthSwitcher({ month, maxMonth, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <HStack justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('actions.previousMonth')}
        variant="plain"
        isDirectional
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text weight="medium" aria-live="polite">
        {format.monthYear(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('actions.nextMonth')}
        variant="plain"
        isDirectional
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </HStack>
  );
}
