import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSetting, useStores } from '@/hooks/useStores';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { setAppLock } from '@/stores/lock/lockActions';

/** Checks again on return to the foreground, since the user may have gone to set a passcode. */
function useIsLockAvailable(): boolean {
  const { deviceLock, activity } = useStores().services;
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    const checkAvailability = (): void => void deviceLock.isAvailable().then(setIsAvailable);
    checkAvailability();
    return activity.onForeground(checkAvailability);
  }, [deviceLock, activity]);
  return isAvailable;
}

export function PrivacySection(): ReactElement {
  const { t } = useTranslation(['settings', 'privacy']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const { run } = useAction();
  const isLockAvailable = useIsLockAvailable();
  const appLock = useSetting('appLock');

  return (
    <Section title={t('sections.privacy')}>
      <RowGroup>
        <SwitchRow
          title={t('privacyMode.title')}
          subtitle={t('privacyMode.subtitle')}
          icon={EyeOff}
          iconColor="purple"
          isOn={useSetting('privacyMode')}
          onChange={(privacyMode) => updateSettings({ privacyMode })}
        />
        <SwitchRow
          title={t('privacy:lock.name')}
          subtitle={t(isLockAvailable ? 'privacy:lock.subtitle' : 'privacy:lock.unavailable')}
          icon={LockKeyhole}
          iconColor="cyan"
          isOn={appLock}
          isDisabled={!isLockAvailable && !appLock}
          onChange={(isEnabled) => void run(() => setAppLock(stores, isEnabled))}
        />
        <Row
          title={t('privacy:page.title')}
          icon={ShieldCheck}
          iconColor="positive"
          showsChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Section>
  );
}
