import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { HStack } from '@/components/ui/Stack';

interface PeriodArrowsProps {
  unit: 'Month' | 'Year';
  onStep: (step: 1 | -1) => void;
}

export function PeriodArrows({ unit, onStep }: PeriodArrowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HStack gap="none">
      <IconButton
        icon={ChevronLeft}
        label={t(`actions.previous${unit}`)}
        variant="outline"
        isDirectional
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t(`actions.next${unit}`)}
        variant="outline"
        isDirectional
        onPress={() => onStep(1)}
      />
    </HStack>
  );
}
