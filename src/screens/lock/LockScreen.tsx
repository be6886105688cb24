import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useStores } from '@/hooks/useStores';
import { unlockApp } from '@/stores/lock/lockActions';

export function LockScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const stores = useStores();
  const isLocked = useStore(stores.lock, (state) => state.isLocked);
  const { run } = useAction();

  useAndroidBack(BackHandler.exitApp);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    void run(() => unlockApp(stores));
  }, [isLocked, run, stores]);

  return (
    <Screen glow="strong">
      <VStack isFlexible align="center" justify="center" gap="xl">
        <Logo />
        {isLocked && (
          <VStack>
            <Text role="heading" variant="headline" isCentered>
              {t('lock.title')}
            </Text>
            <Text color="textSecondary" isCentered>
              {t('lock.message')}
            </Text>
          </VStack>
        )}
      </VStack>
      {isLocked && (
        <Button
          label={t('lock.unlock')}
          icon={LockOpen}
          variant="tinted"
          onPress={() => void run(() => unlockApp(stores))}
        />
      )}
    </Screen>
  );
}
