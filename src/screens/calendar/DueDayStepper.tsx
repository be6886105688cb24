import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_DUE_DAY } from '@/domain/calendar/dueDayOptions';
import { DueDaySheet, type DueDayChoiceProps } from './DueDaySheet';

/** Steps through the due days, or opens a grid of all of them. */
export function DueDayStepper({ dueDay, options, onChange }: DueDayChoiceProps): ReactElement {
  const { t } = useTranslation('calendar');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        title={t('ease.dueDay')}
        subtitle={t('ease.compare')}
        subtitleColor="accent"
        trailing={<Text variant="title">{dueDay}</Text>}
        onPress={() => setIsSheetOpen(true)}
        control={
          <HStack gap="none">
            <IconButton
              icon={Minus}
              label={t('ease.earlier')}
              variant="outline"
              isDisabled={dueDay === 1}
              onPress={() => onChange(dueDay - 1)}
            />
            <IconButton
              icon={Plus}
              label={t('ease.later')}
              variant="outline"
              isDisabled={dueDay === MAX_DUE_DAY}
              onPress={() => onChange(dueDay + 1)}
            />
          </HStack>
        }
      />
      {isSheetOpen && (
        <DueDaySheet
          dueDay={dueDay}
          options={options}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
