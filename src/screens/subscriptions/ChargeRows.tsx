import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { HistorySection } from '@/components/payments/HistorySection';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import type { Subscription } from '@/domain/subscriptions/subscription';
import { getNextCharge, listElapsedCharges } from '@/domain/subscriptions/subscriptionSchedule';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCardSummary } from '@/hooks/useCardSummaries';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useShiftReason } from '@/hooks/useShiftReason';
import { useFormat, useSetting, useStores, useToday } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

export function NextChargeRow({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation('subscriptions');
  const format = useFormat();
  const navigation = useAppNavigation();
  const describeDay = useRelativeDay();
  const dueDate = getNextCharge(subscription, useToday(), useSetting('region'));
  const { date } = dueDate;
  const shiftReason = useShiftReason()(dueDate);
  return (
    <Row
      icon={CalendarClock}
      iconColor={KIND_APPEARANCES.subscription.iconColor}
      title={t('nextCharge')}
      subtitle={joinLabels([format.shortWeekdayDate(date), shiftReason ?? describeDay(date)])}
      showsChevron
      onPress={() => navigation.navigate('Calendar', { date })}
    />
  );
}

export function BilledCardRow({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('subscriptions');
  const navigation = useAppNavigation();
  return (
    <Row
      {...KIND_APPEARANCES.card}
      title={t('billedTo')}
      subtitle={useCardSummary(cardId)?.card.name}
      showsChevron
      onPress={() => navigation.navigate('CardDetail', { cardId })}
    />
  );
}

export function ChargeHistory({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation('subscriptions');
  const format = useFormat();
  const { storedCharges } = useStore(useStores().subscriptions);
  const elapsedCharges = listElapsedCharges(subscription, useToday(), useSetting('region'));
  return (
    <HistorySection
      title={t('recentCharges')}
      emptyMessage={t('noCharges')}
      items={[...(storedCharges.get(subscription.id) ?? []), ...elapsedCharges]}
      renderItem={({ nominalDate, date, amount, currency }) => (
        <Row
          key={nominalDate}
          title={format.date(date)}
          trailing={<Amount amount={amount} currency={currency} />}
        />
      )}
    />
  );
}
