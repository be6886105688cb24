import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_DUE_DAY, type DueDayOption } from '@/domain/calendar/dueDayOptions';
import { useFormat, useSetting } from '@/hooks/useStores';

interface DueDayStepperProps {
  dueDay: number;
  options: readonly DueDayOption[];
  onChange: (dueDay: number) => void;
}

/** Steps through the due days, or opens a list of all of them with the week that each gives. */
export function DueDayStepper({ dueDay, options, onChange }: DueDayStepperProps): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      <Row
        title={t('ease.dueDay')}
        trailing={<Text variant="title">{dueDay}</Text>}
        onPress={() => setIsListOpen(true)}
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
      {isListOpen && (
        <OptionSheet
          title={t('ease.dueDay')}
          options={options.map((option) => ({
            value: option.dueDay,
            label: t('ease.day', { day: option.dueDay }),
            subtitle: `${t('ease.cardWeek.title')} · ${format.amount(option.cardWeekTotal, currency)}`,
          }))}
          value={dueDay}
          onChange={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
