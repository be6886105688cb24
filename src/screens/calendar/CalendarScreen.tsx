import Share from 'lucide-react-native/icons/share';
import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import type { RootScreenProps } from '@/constants/routes';
import { getYearMonth, isValidDate, type IsoDate, type YearMonth } from '@/domain/dates';
import type { DueItem } from '@/domain/schedule';
import { useToday } from '@/hooks/useStores';
import { AgendaView } from './AgendaView';
import { CalendarToolbar, type CalendarView } from './CalendarToolbar';
import { DueItemSheet } from './DueItemSheet';
import { ExportSheet } from './ExportSheet';
import { MonthView, type MonthPosition } from './MonthView';
import { useCashProjection } from './useCalendarData';
import { YearView } from './YearView';

const CalendarContent = memo(function CalendarContent({ initialDate }: { initialDate: IsoDate }) {
  const cash = useCashProjection();
  const [view, setView] = useState<CalendarView>('month');
  // The switch answers a tap at once, and the view that it selects follows.
  const shownView = useDeferredValue(view);
  const [position, setPosition] = useState<MonthPosition>({
    month: getYearMonth(initialDate),
    date: initialDate,
  });
  const [openItem, setOpenItem] = useState<DueItem | null>(null);

  const showMonth = useCallback((month: YearMonth) => {
    setPosition({ month, date: null });
    setView('month');
  }, []);
  const showDate = useCallback((date: IsoDate) => {
    setPosition({ month: getYearMonth(date), date });
    setView('month');
  }, []);
  // Ignores a press that ends on the outgoing grid after a swipe has changed the month.
  const chooseDate = useCallback((date: IsoDate) => {
    setPosition((current) =>
      getYearMonth(date) === current.month ? { ...current, date } : current,
    );
  }, []);
  const viewProps = { cash, onShowDate: showDate, onOpenItem: setOpenItem };

  return (
    <>
      <CalendarToolbar view={view} onChangeView={setView} />
      {shownView === 'month' && (
        <MonthView
          {...viewProps}
          position={position}
          onChooseDate={chooseDate}
          onShowMonth={showMonth}
        />
      )}
      {shownView === 'agenda' && <AgendaView {...viewProps} />}
      {shownView === 'year' && <YearView initialMonth={position.month} onShowMonth={showMonth} />}
      {openItem && <DueItemSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
});

export function CalendarScreen({ route }: RootScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);
  const linkedDate = route.params?.date;

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      actions={
        <IconButton icon={Share} label={t('export.title')} onPress={() => setIsExporting(true)} />
      }
    >
      <CalendarContent
        key={linkedDate}
        initialDate={linkedDate && isValidDate(linkedDate) ? linkedDate : today}
      />
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </StackScreen>
  );
}
