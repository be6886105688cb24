import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRestoreFlow } from '@/components/backup/useRestoreFlow';
import { HomeCurrencyRow, LanguageRow, RegionRow } from '@/components/settings/LocaleRows';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { startDemo } from '@/stores/demo/demoActions';

export function SetupPage(): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings', 'privacy']);
  const stores = useStores();
  const updateSettings = useUpdateSettings();
  const { run, isRunning } = useAction();
  const { startRestore, isReading, restoreSheet } = useRestoreFlow();

  async function startWithDemo(): Promise<void> {
    await startDemo(stores);
    await stores.settings.update({ isFirstRunComplete: true });
  }

  return (
    <VStack justify="flex-end" gap="xl" style={styles.page}>
      <VStack>
        <Text role="heading" variant="headline">
          {t('setup.title')}
        </Text>
        <Text color="textSecondary">{t('setup.message')}</Text>
      </VStack>
      <RowGroup>
        <LanguageRow />
        <RegionRow setsCurrency />
        <HomeCurrencyRow />
      </RowGroup>
      <VStack>
        <Button
          label={t('startEmpty')}
          onPress={() => updateSettings({ isFirstRunComplete: true })}
        />
        <Button
          label={t('settings:tryDemo')}
          variant="secondary"
          isBusy={isRunning}
          onPress={() => void run(startWithDemo)}
        />
        <Button
          label={t('privacy:restore.title')}
          variant="plain"
          isCompact
          isBusy={isReading}
          onPress={startRestore}
        />
      </VStack>
      {restoreSheet}
    </VStack>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
