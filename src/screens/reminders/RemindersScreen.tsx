import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VStack } from '@/components/ui/Stack';
import type { RootScreenProps } from '@/constants/routes';
import { useAction } from '@/hooks/useAction';
import { useSetting, useStores } from '@/hooks/useStores';
import { showSystemPermissionPrompt } from '@/stores/reminders/notificationPermission';
import { ItemList } from './ItemList';
import { UpcomingList } from './UpcomingList';

const VIEWS = ['upcoming', 'items'] as const;

export function RemindersScreen({ route, navigation }: RootScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation(['reminders', 'account']);
  const stores = useStores();
  const { run } = useAction();
  const email = useSetting('email');
  const permission = useStore(stores.reminders.permission, (state) => state.status);
  const isEmailStalled = useStore(
    stores.account,
    ({ upload, isUploadPending }) => isUploadPending || upload?.isUnsubscribed === true,
  );
  const view = route.params?.view ?? 'upcoming';

  const header = (
    <VStack gap="md">
      <SegmentedControl
        label={t('title')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
      <PermissionBanner />
      {permission === 'undetermined' && (
        <Banner
          icon={BellRing}
          message={t('permission.notAsked')}
          action={{
            label: t('permission.turnOn'),
            onPress: () => void run(() => showSystemPermissionPrompt(stores)),
          }}
        />
      )}
      <RowGroup>
        <Row
          icon={Mail}
          iconColor="info"
          title={t('account:title')}
          subtitle={isEmailStalled ? t('email.stalled') : (email ?? t('email.signedOut'))}
          subtitleColor={isEmailStalled ? 'warning' : undefined}
          showsChevron
          onPress={() => navigation.navigate('Account', undefined, { pop: true })}
        />
      </RowGroup>
    </VStack>
  );

  return (
    <StackScreen title={t('title')} isScrollable={false}>
      {view === 'upcoming' ? <UpcomingList header={header} /> : <ItemList header={header} />}
    </StackScreen>
  );
}
