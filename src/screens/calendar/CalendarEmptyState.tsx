import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAddCard } from '@/hooks/useCardSummaries';
import { useScheduleSources } from '@/hooks/useSchedule';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { getOutlook } from '@/stores/schedule/schedule';

/** Returns true when anything at all is due in the next twelve months, whatever the filters. */
export function useHasDueItems(): boolean {
  return getOutlook(useScheduleSources()).dueItems.length > 0;
}

export function CalendarEmptyState(): ReactElement {
  const { t } = useTranslation('calendar');
  const addCard = useAddCard();
  const updateSettings = useUpdateSettings();

  if (useHasDueItems()) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage')}
        action={{
          label: t('filters.showAll'),
          onPress: () => updateSettings({ calendarHiddenKinds: [] }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: addCard }}
    />
  );
}
