import CreditCard from 'lucide-react-native/icons/credit-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustBalanceSheet } from '@/components/ledger/AdjustBalanceSheet';
import { Button } from '@/components/ui/Button';
import { ChipBar } from '@/components/ui/Chip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';

/** The buttons under the selected account. A card's balance and terms belong to its own screen. */
export function AccountActions({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const { navigate } = useAppNavigation();
  const account = useLedger().assetAccounts.find(({ id }) => id === accountId);
  const [isAdjusting, setIsAdjusting] = useState(false);

  if (!account) {
    return (
      <ChipBar>
        <Button
          label={t('accounts.openCard')}
          icon={CreditCard}
          variant="tinted"
          isCompact
          onPress={() => navigate('CardDetail', { cardId: accountId })}
        />
      </ChipBar>
    );
  }
  return (
    <ChipBar>
      <Button
        label={t('adjust.title')}
        icon={Scale}
        variant="tinted"
        isCompact
        onPress={() => setIsAdjusting(true)}
      />
      <Button
        label={t('common:actions.edit')}
        accessibilityLabel={t('accounts.edit')}
        icon={Pencil}
        variant="tinted"
        isCompact
        onPress={() => navigate('AccountForm', { accountId })}
      />
      {isAdjusting && (
        <AdjustBalanceSheet account={account} onClose={() => setIsAdjusting(false)} />
      )}
    </ChipBar>
  );
}
