import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui/HeaderScreens';
import { PreferencesSection } from './PreferencesSection';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.more')}>
      <PreferencesSection />
    </TabScreen>
  );
}
