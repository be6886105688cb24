import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupContent } from '@/domain/backup';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { pickBackup } from '@/stores/backup/readBackup';
import { restoreBackup } from '@/stores/backup/restoreBackup';
import { showToast } from '@/stores/toasts/toastStore';
import { RestoreSheet } from './RestoreSheet';

interface RestoreFlow {
  startRestore: () => void;
  isReading: boolean;
  /** The confirmation sheet, which the caller renders. */
  restoreSheet: ReactElement | null;
}

export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation('privacy');
  const stores = useStores();
  const { run, isRunning } = useAction();
  const [backup, setBackup] = useState<BackupContent | null>(null);

  return {
    startRestore: () => void run(async () => setBackup(await pickBackup(stores.services))),
    isReading: isRunning,
    restoreSheet: backup && (
      <RestoreSheet
        backup={backup}
        onRestore={async (onProgress) => {
          await restoreBackup(stores, backup, onProgress);
          showToast(stores, { message: t('restore.done', { lng: backup.settings.language }) });
        }}
        onClose={() => setBackup(null)}
      />
    ),
  };
}
