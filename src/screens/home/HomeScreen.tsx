import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui/HeaderScreens';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.home')}>{null}</TabScreen>;
}
