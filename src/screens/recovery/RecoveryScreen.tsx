import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppearanceProvider } from '@/components/AppearanceProvider';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SheetHost } from '@/components/ui/SheetHost';
import { VStack } from '@/components/ui/Stack';
import type { BackupContent } from '@/domain/backup';
import { useRestartApp } from '@/hooks/useRestartApp';
import { createI18n } from '@/i18n/createI18n';
import { describeError } from '@/i18n/describeError';
import type { AppServices } from '@/services/services';
import { pickBackup } from '@/stores/backup/readBackup';
import { recoverFromBackup } from '@/stores/backup/restoreBackup';
import type { LaunchFailure } from '@/stores/launchStores';
import { SETTINGS_KEY } from '@/stores/settings/settingsStore';
import { shareExport } from '@/stores/shareExport';

interface RecoveryProps {
  services: AppServices;
  failure: LaunchFailure;
}

export function RecoveryScreen(props: RecoveryProps): ReactElement {
  const { language, appearance } = props.failure.settings;
  const [i18n] = useState(() => createI18n(language));
  return (
    <AppearanceProvider i18n={i18n} language={language} appearance={appearance}>
      <SheetHost>
        <RecoveryOptions {...props} />
      </SheetHost>
    </AppearanceProvider>
  );
}

function RecoveryOptions({ services, failure }: RecoveryProps): ReactElement {
  const { t, i18n } = useTranslation(['privacy', 'common']);
  const restartApp = useRestartApp();
  const [backup, setBackup] = useState<BackupContent | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { unreadableData, settings } = failure;

  /** This screen stands in front of App Lock, whose setting may be the unreadable part. */
  async function runAuthenticated(action: () => Promise<void>): Promise<void> {
    setErrorMessage(null);
    try {
      const mayBeLocked = settings.appLock || unreadableData === 'settings';
      if (mayBeLocked && (await services.deviceLock.authenticate(t('lock.prompt'))) === 'failed')
        return;
      await action();
    } catch (error) {
      setErrorMessage(describeError(i18n, error));
    }
  }

  async function exportDatabase(): Promise<void> {
    const bytes = await services.databaseFile.readBytes();
    await shareExport(services, { name: 'duemap.db', mimeType: 'application/octet-stream', bytes });
  }

  async function resetSettings(): Promise<void> {
    await services.keyValueStore.removeItem(SETTINGS_KEY);
    restartApp();
  }

  async function chooseBackup(): Promise<void> {
    setBackup(await pickBackup(services));
  }

  const repairAction =
    unreadableData === 'settings'
      ? { label: t('recovery.resetSettings'), run: resetSettings }
      : { label: t('restore.title'), run: chooseBackup };

  return (
    <Screen glow="normal">
      <VStack isFlexible justify="center">
        <EmptyState
          icon={DatabaseZap}
          iconColor="warning"
          title={t(`recovery.${unreadableData}.title`)}
          message={t(`recovery.${unreadableData}.message`)}
        />
      </VStack>
      {errorMessage !== null && <Banner color="negative" message={errorMessage} />}
      <Button label={t('common:actions.retry')} onPress={restartApp} />
      <Button
        label={t('recovery.export')}
        variant="secondary"
        onPress={() => void runAuthenticated(exportDatabase)}
      />
      <Button
        label={repairAction.label}
        variant="secondary"
        onPress={() => void runAuthenticated(repairAction.run)}
      />
      {backup && (
        <RestoreSheet
          backup={backup}
          onRestore={(onProgress) =>
            recoverFromBackup(services, backup, onProgress).then(() => restartApp())
          }
          onClose={() => setBackup(null)}
        />
      )}
    </Screen>
  );
}
