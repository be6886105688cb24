import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { StackScreen } from '@/components/ui/HeaderScreens';
import type { RootScreenProps } from '@/constants/routes';
import { getYearMonth, isValidDate } from '@/domain/dates';
import { getHomeRate } from '@/domain/exchangeRates';
import { useLedger } from '@/hooks/useLedger';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';
import { useRates, useToday } from '@/hooks/useStores';
import { CashFlowSection } from './CashFlowSection';
import { HealthSection } from './HealthSection';
import { NetWorthSection } from './NetWorthSection';
import { SavingsSection } from './SavingsSection';
import { SpendingSection } from './SpendingSection';
import { useHealthReport } from './useHealthReport';

export function InsightsScreen({ route }: RootScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation('insights');
  const report = useHealthReport();
  const rates = useRates();
  const { accounts } = useLedger();
  const loans = useLoanSummaries();
  const currentMonth = getYearMonth(useToday());
  const linkedMonth = route.params?.month ?? currentMonth;
  const [month, setMonth] = useState(
    isValidDate(`${linkedMonth}-01`) && linkedMonth < currentMonth ? linkedMonth : currentMonth,
  );
  const missingCurrencies = [...accounts, ...loans.map(({ loan }) => loan)]
    .map(({ currency }) => currency)
    .filter((currency) => getHomeRate(currency, rates) === null);

  return (
    <StackScreen title={t('title')} actions={<PrivacyModeButton />}>
      <MissingRateBanner currencies={missingCurrencies} />
      {/* The rest waits for the top card, which would otherwise push it down. */}
      {report && (
        <>
          <HealthSection report={report} />
          <SpendingSection month={month} maxMonth={currentMonth} onMonthChange={setMonth} />
          <CashFlowSection month={month} />
          <NetWorthSection />
          <SavingsSection month={month} />
        </>
      )}
    </StackScreen>
  );
}
