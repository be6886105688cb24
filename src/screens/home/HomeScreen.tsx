import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { DebtFreeRow } from '@/components/payoff/DebtFreeRow';
import { OverdueItems } from '@/components/schedule/OverdueItems';
import { TabScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat, useToday } from '@/hooks/useStores';
import { capitalize } from '@/i18n/dateFormatter';
import { CardsSection } from './CardsSection';
import { DemoBanner } from './DemoBanner';
import { NextDueSection } from './NextDueSection';
import { PaymentRateBanners } from './PaymentRateBanners';
import { TotalsCard } from './TotalsCard';

const MAX_OVERDUE_ROW_COUNT = 3;
const MIN_WIDTH_FOR_FULL_WEEKDAY = 375;

/** Separate from `HomeScreen`, so that a change of formatter does not render every section. */
function HomeFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_FULL_WEEKDAY);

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
  return (
    <TabScreen
      title={isNarrow ? capitalize(format.shortWeekdayDate(today)) : format.weekdayDate(today)}
      actions={actions}
    >
      {children}
    </TabScreen>
  );
}

export function HomeScreen(): ReactElement {
  return (
    <HomeFrame>
      <DemoBanner />
      <TotalsCard />
      <PaymentRateBanners />
      <OverdueItems maxRowCount={MAX_OVERDUE_ROW_COUNT} />
      <NextDueSection />
      <DebtFreeRow />
      <CardsSection />
    </HomeFrame>
  );
}
