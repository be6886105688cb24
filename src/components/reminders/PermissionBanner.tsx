import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import type { NotificationChannel } from '@/services/push';

/** Links to the system's settings while notifications are denied, and renders nothing otherwise. */
export function PermissionBanner({
  reason = 'reminders',
}: {
  reason?: NotificationChannel;
}): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { reminders, services } = useStores();
  const { run } = useAction();
  const isDenied = useStore(reminders.permission, ({ status }) => status === 'denied');
  if (!isDenied) return null;
  return (
    <Banner
      icon={BellOff}
      color="warning"
      title={t('permission.deniedTitle')}
      message={t(`permission.denied.${reason}`)}
      action={{
        label: t('permission.openSettings'),
        onPress: () => void run(() => services.push.openSettings()),
      }}
    />
  );
}
