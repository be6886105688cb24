import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui/HeaderScreens';

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.ledger')}>{null}</TabScreen>;
}
