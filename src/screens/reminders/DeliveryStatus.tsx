import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { VStack } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSetting, useStores } from '@/hooks/useStores';
import { showSystemPermissionPrompt } from '@/stores/reminders/notificationPermission';

/** Says whether notifications and emails can arrive, and leads to the setting that blocks them. */
export function DeliveryStatus(): ReactElement {
  const { t } = useTranslation(['reminders', 'account']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const { run } = useAction();
  const email = useSetting('email');
  const permission = useStore(stores.reminders.permission, (state) => state.status);
  const isEmailStalled = useStore(
    stores.account,
    ({ upload, isUploadPending }) => isUploadPending || upload?.isUnsubscribed === true,
  );

  return (
    <VStack gap="md">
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
}
