import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { StackScreen } from '@/components/ui/HeaderScreens';
import type { RootScreenProps } from '@/constants/routes';
import { getHomeRate } from '@/domain/exchangeRates';
import { useLedger } from '@/hooks/useLedger';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';
import { useRates } from '@/hooks/useStores';
import { GoalsSection } from './GoalsSection';
import { HealthSection } from './HealthSection';
import { MonthSections } from './MonthSections';
import { NetWorthSection } from './NetWorthSection';
import { useHealthReport } from './useHealthReport';

export function InsightsScreen({ route }: RootScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation('insights');
  const report = useHealthReport();
  const rates = useRates();
  const { accounts } = useLedger();
  const loans = useLoanSummaries();
  // The sections below wait for the top card, which would otherwise push them down.
  const hasShownReport = useDeferredValue(report !== undefined);
  const missingCurrencies = [...accounts, ...loans.map(({ loan }) => loan)]
    .map(({ currency }) => currency)
    .filter((currency) => getHomeRate(currency, rates) === null);

  return (
    <StackScreen title={t('title')} actions={<PrivacyModeButton />}>
      <MissingRateBanner currencies={missingCurrencies} />
      {report && <HealthSection report={report} />}
      {hasShownReport && (
        <>
          <MonthSections linkedMonth={route.params?.month} />
          <NetWorthSection />
          <GoalsSection />
        </>
      )}
    </StackScreen>
  );
}
