import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui/HeaderScreens';

export function DealsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.deals')}>{null}</TabScreen>;
}
