import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { NoCardsState } from '@/components/cards/NoCardsState';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { DebtFreeRow } from '@/components/payoff/DebtFreeRow';
import { DueItemRow } from '@/components/schedule/DueItemRow';
import { OverdueItems } from '@/components/schedule/OverdueItems';
import { WeekHeatStrip } from '@/components/schedule/WeekHeatStrip';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { TabScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { sumCards } from '@/domain/cards/cardTotals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useClearDemo } from '@/hooks/useClearDemo';
import { useNextDueItems } from '@/hooks/useSchedule';
import { useFormat, useRates, useStores, useToday } from '@/hooks/useStores';
import { CardStack } from './CardStack';
import { PaymentRateBanners } from './PaymentRateBanners';
import { TotalsCard } from './TotalsCard';

const NEXT_DUE_COUNT = 5;
const MAX_OVERDUE_ROW_COUNT = 3;
const MIN_WIDTH_FOR_FULL_WEEKDAY = 375;

function DemoBanner(): ReactElement | null {
  const { t } = useTranslation();
  const clearDemo = useClearDemo();
  const isDemoActive = useStore(useStores().demo, (state) => state.isActive);
  if (!isDemoActive) return null;
  return (
    <Banner
      icon={FlaskConical}
      color="accent"
      message={t('demo.banner')}
      action={{ label: t('demo.clear'), onPress: clearDemo }}
    />
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const summaries = useCardSummaries();
  const totals = sumCards(summaries, useRates());
  const nextDueItems = useNextDueItems(NEXT_DUE_COUNT);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_WEEKDAY;
  const hasCards = summaries.length > 0;

  const actions = (
    <>
      <PrivacyModeButton />
      <IconButton
        icon={CalendarDays}
        label={t('openCalendar')}
        onPress={() => navigation.navigate('Calendar')}
      />
    </>
  );
  const seeAllAction = {
    label: t('cards.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Debts', params: { segment: 'cards' } }),
  };

  return (
    <TabScreen
      title={isNarrow ? format.shortWeekdayDate(today) : format.weekdayDate(today)}
      actions={actions}
    >
      <DemoBanner />
      <TotalsCard totals={totals} />
      <MissingRateBanner currencies={totals.missingCurrencies} />
      <PaymentRateBanners />
      <OverdueItems maxRowCount={MAX_OVERDUE_ROW_COUNT} />
      {nextDueItems.length > 0 && (
        <>
          <WeekHeatStrip warnedCurrencies={totals.missingCurrencies} />
          <Section title={t('nextDue')}>
            <RowGroup>
              {nextDueItems.map((item) => (
                <DueItemRow key={item.id} item={item} />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      <DebtFreeRow />
      {hasCards ? (
        <Section title={t('cards.title')} action={seeAllAction}>
          <CardStack summaries={summaries} />
        </Section>
      ) : (
        <Card>
          <NoCardsState />
        </Card>
      )}
    </TabScreen>
  );
}
