import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack, VStack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { FilterSheet, useToggleKind } from './FilterSheet';
import { useCalendarFilters } from './useCalendarData';

const CALENDAR_VIEWS = ['month', 'agenda', 'year'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

interface CalendarToolbarProps {
  view: CalendarView;
  onChangeView: (view: CalendarView) => void;
}

/** The view switch, and the active filters as chips, so that a remembered filter is never unseen. */
export const CalendarToolbar = memo(function CalendarToolbar({
  view,
  onChangeView,
}: CalendarToolbarProps) {
  const { t } = useTranslation('calendar');
  const { amountMode, hiddenKinds } = useCalendarFilters();
  const updateSettings = useUpdateSettings();
  const toggleKind = useToggleKind();
  const [isFiltering, setIsFiltering] = useState(false);
  const hasFilters = amountMode === 'minimum' || hiddenKinds.length > 0;

  return (
    <VStack style={styles.toolbar}>
      <HStack>
        <VStack isFlexible>
          <SegmentedControl
            label={t('views.label')}
            options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={onChangeView}
          />
        </VStack>
        <IconButton
          icon={SlidersHorizontal}
          label={t('filters.title')}
          color={hasFilters ? 'accent' : 'text'}
          onPress={() => setIsFiltering(true)}
        />
      </HStack>
      {hasFilters && (
        <ChipBar>
          {amountMode === 'minimum' && (
            <Chip
              icon={X}
              label={t('filters.minimumChip')}
              onPress={() => updateSettings({ calendarAmountMode: 'full' })}
            />
          )}
          {hiddenKinds.map((kind) => (
            <Chip
              key={kind}
              icon={X}
              label={t('filters.hiddenChip', { kind: t(`kinds.${kind}`) })}
              onPress={() => toggleKind(kind)}
            />
          ))}
        </ChipBar>
      )}
      {isFiltering && <FilterSheet onClose={() => setIsFiltering(false)} />}
    </VStack>
  );
});

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
