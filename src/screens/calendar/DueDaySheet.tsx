import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WeekColumnsCard } from '@/components/schedule/WeekColumnsCard';
import { Footnote } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SEVENTH_WIDTH } from '@/constants/theme';
import type { DueDayOption } from '@/domain/calendar/dueDayOptions';
import { getHeatLevel } from '@/domain/calendar/heatLevel';
import { useFormat, useSetting } from '@/hooks/useStores';
import { playSelectionHaptic } from '@/services/haptics';
import { DayOption } from './DayOption';

export interface DueDayChoiceProps {
  dueDay: number;
  options: readonly DueDayOption[];
  onChange: (dueDay: number) => void;
}

/** Every possible due day, shaded by how far the card's week then exceeds the lightest one. */
export function DueDaySheet({
  dueDay,
  options,
  onChange,
  onClose,
}: DueDayChoiceProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const totals = options.map((option) => option.cardWeekTotal);
  const minTotal = Math.min(...totals);
  const maxExcess = Math.max(...totals) - minTotal;

  function selectDay(day: number): void {
    playSelectionHaptic();
    onClose();
    onChange(day);
  }

  return (
    <Sheet title={t('ease.dueDay')} onClose={onClose}>
      <Footnote>{t('ease.daysNote')}</Footnote>
      <WeekColumnsCard style={styles.grid}>
        {options.map(({ dueDay: day, cardWeekTotal }) => (
          <View key={day} style={styles.column}>
            <DayOption
              marks={{
                dayOfMonth: day,
                status: 'confirmed',
                heatLevel: getHeatLevel(cardWeekTotal - minTotal, maxExcess),
                totalText: format.compactAmount(cardWeekTotal, currency),
              }}
              spokenLabel={`${t('ease.day', { day })}, ${format.amount(cardWeekTotal, currency)}`}
              isSelected={day === dueDay}
              onPress={() => selectDay(day)}
            />
          </View>
        ))}
      </WeekColumnsCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: SEVENTH_WIDTH },
});
