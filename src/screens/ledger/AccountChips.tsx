import CreditCard from 'lucide-react-native/icons/credit-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustBalanceSheet } from '@/components/ledger/AdjustBalanceSheet';
import { Chip } from '@/components/ui/Chip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';

/** The actions on the selected account. A card's balance and terms belong to its own screen. */
export function AccountChips({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation('ledger');
  const { navigate } = useAppNavigation();
  const account = useLedger().assetAccounts.find(({ id }) => id === accountId);
  const [isAdjusting, setIsAdjusting] = useState(false);

  if (!account) {
    return (
      <Chip
        label={t('accounts.openCard')}
        icon={CreditCard}
        iconColor="accent"
        onPress={() => navigate('CardDetail', { cardId: accountId })}
      />
    );
  }
  return (
    <>
      <Chip
        label={t('adjust.title')}
        icon={Scale}
        iconColor="accent"
        onPress={() => setIsAdjusting(true)}
      />
      <Chip
        label={t('accounts.edit')}
        icon={Pencil}
        iconColor="accent"
        onPress={() => navigate('AccountForm', { accountId })}
      />
      {isAdjusting && (
        <AdjustBalanceSheet account={account} onClose={() => setIsAdjusting(false)} />
      )}
    </>
  );
}
