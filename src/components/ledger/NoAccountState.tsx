import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoAccountState(): ReactElement {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Wallet}
      title={t('accounts.emptyTitle')}
      message={t('accounts.emptyMessage')}
      action={{ label: t('accounts.add'), onPress: () => navigation.navigate('AccountForm') }}
    />
  );
}
