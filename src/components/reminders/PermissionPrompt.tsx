import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import {
  dismissPermissionPrompt,
  showSystemPermissionPrompt,
} from '@/stores/reminders/notificationPermission';

/** Gives the reason for notifications before the system asks, which iOS does only once. */
export function PermissionPrompt(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const stores = useStores();
  const { run, isRunning } = useAction();
  const reason = useStore(stores.reminders.permission, (state) => state.promptReason);
  if (reason === null) return null;

  const dismissPrompt = (): void => dismissPermissionPrompt(stores);
  return (
    <Sheet title={t('permission.title')} onClose={dismissPrompt}>
      <VStack gap="lg" align="center" style={styles.reason}>
        <IconTile icon={BellRing} size={72} />
        <Text isCentered>{t(`permission.reasons.${reason}`)}</Text>
      </VStack>
      <Button
        label={t('permission.allow')}
        isBusy={isRunning}
        onPress={() => void run(() => showSystemPermissionPrompt(stores))}
      />
      <Button label={t('permission.notNow')} variant="secondary" onPress={dismissPrompt} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reason: { padding: SPACING.md } });
