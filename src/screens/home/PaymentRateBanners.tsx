import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { canConvert } from '@/domain/exchangeRates';
import { isLoanFinished } from '@/domain/loans/loanSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useLedger } from '@/hooks/useLedger';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';
import { useRates } from '@/hooks/useStores';

/** Warns of each account that its cards and loans cannot debit for lack of an exchange rate. */
export function PaymentRateBanners(): ReactElement[] {
  const { t } = useTranslation(['cards', 'common']);
  const navigation = useAppNavigation();
  const rates = useRates();
  const cards = useCardSummaries().map(({ card }) => card);
  const loans = useLoanSummaries().flatMap((item) => (isLoanFinished(item) ? [] : item.loan));
  const action = {
    label: t('common:missingRate.action'),
    onPress: () => navigation.navigate('Rates'),
  };

  return useLedger().assetAccounts.flatMap((account) => {
    const names = [...cards, ...loans]
      .filter(({ paymentAccountId }) => paymentAccountId === account.id)
      .filter(({ currency }) => !canConvert(currency, account.currency, rates))
      .map(({ name }) => name);
    if (names.length === 0) return [];
    const message = t('payments.missingRate', { account: account.name, names: names.join(', ') });
    return (
      <Banner
        key={account.id}
        color="warning"
        icon={TriangleAlert}
        message={message}
        action={action}
      />
    );
  });
}
