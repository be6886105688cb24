import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { OverdueItems } from '@/components/schedule/OverdueItems';
import { Banner } from '@/components/ui/Banner';
import type { CashProjection } from '@/domain/calendar/cashProjection';
import type { IsoDate } from '@/domain/dates';
import type { DueItem } from '@/domain/schedule';
import { useFormat, useSetting } from '@/hooks/useStores';

export interface CalendarViewProps {
  cash: CashProjection | null;
  onShowDate: (date: IsoDate) => void;
  onOpenItem: (item: DueItem) => void;
}

/** What needs attention whichever month is shown: overdue payments and a cash shortfall. */
export const CalendarAlerts = memo(function CalendarAlerts({
  cash,
  onShowDate,
  onOpenItem,
}: CalendarViewProps) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const shortfall = cash?.shortfall;

  return (
    <>
      <OverdueItems maxRowCount={1} onPressItem={onOpenItem} />
      {shortfall && (
        <Banner
          color="warning"
          icon={TriangleAlert}
          message={t('cash.shortfall', {
            amount: format.amount(-shortfall.balance, currency),
            date: format.shortWeekdayDate(shortfall.date),
          })}
          action={{ label: t('cash.view'), onPress: () => onShowDate(shortfall.date) }}
        />
      )}
    </>
  );
});
