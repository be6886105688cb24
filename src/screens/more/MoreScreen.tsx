import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PendingDeletionBanner } from '@/components/notices/PendingDeletionBanner';
import { Badge } from '@/components/ui/Badge';
import { TabScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSetting, useStores } from '@/hooks/useStores';
import { getCurrentTier } from '@/stores/tiers/tierGuards';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { PrivacySection } from './PrivacySection';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'tiers']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const tier = useStore(stores.settings, () => getCurrentTier(stores));
  const email = useSetting('email');

  return (
    <TabScreen title={t('common:tabs.more')}>
      <PendingDeletionBanner />
      <RowGroup>
        <Row
          title={t('plans')}
          icon={Sparkles}
          trailing={<Badge label={t(`tiers:names.${tier}`)} />}
          showsChevron
          onPress={() => navigation.navigate('Plans')}
        />
        <Row
          title={t('reminders')}
          icon={Bell}
          iconColor="yellow"
          showsChevron
          onPress={() => navigation.navigate('Reminders')}
        />
        <Row
          title={t('email.title')}
          subtitle={email ?? t('email.signedOut')}
          icon={Mail}
          iconColor="info"
          showsChevron
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      <PrivacySection />
      <PreferencesSection />
      <DataSection />
      <RowGroup>
        <Row
          title={t('about.title')}
          icon={Info}
          iconColor="gray"
          showsChevron
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </TabScreen>
  );
}
