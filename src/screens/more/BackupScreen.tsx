import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestoreFlow } from '@/components/backup/useRestoreFlow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconTile } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useSetting, useStores } from '@/hooks/useStores';
import { exportBackup } from '@/stores/backup/exportBackup';
import { exportTransactions } from '@/stores/backup/exportTransactions';
import { useLastBackupLabel } from './useLastBackupLabel';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const stores = useStores();
  const backupAction = useAction();
  const csvAction = useAction();
  const { startRestore, isReading, restoreSheet } = useRestoreFlow();
  const [progress, setProgress] = useState(0);
  const hasBackup = useSetting('lastBackupAt') !== null;
  const statusColor = hasBackup ? 'positive' : 'warning';

  function createBackup(): void {
    setProgress(0);
    void backupAction.run(() => exportBackup(stores, setProgress));
  }

  return (
    <StackScreen title={t('backup.title')}>
      <Card tint={statusColor}>
        <IconTile icon={hasBackup ? ShieldCheck : ShieldAlert} color={statusColor} size={52} />
        <Text variant="title">{useLastBackupLabel()}</Text>
        <Text color="textSecondary">{t('backup.reason')}</Text>
        {backupAction.isRunning && <ProgressBar ratio={progress} label={t('backup.progress')} />}
        <Button label={t('backup.create')} isBusy={backupAction.isRunning} onPress={createBackup} />
      </Card>
      <RowGroup>
        <Row
          title={t('restore.title')}
          subtitle={t(isReading ? 'restore.reading' : 'restore.subtitle')}
          icon={ArchiveRestore}
          iconColor="cyan"
          showsChevron
          onPress={startRestore}
        />
        <Row
          title={t('csv.title')}
          subtitle={t(csvAction.isRunning ? 'csv.progress' : 'csv.subtitle')}
          icon={FileSpreadsheet}
          iconColor="lime"
          showsChevron
          onPress={() => void csvAction.run(() => exportTransactions(stores))}
        />
      </RowGroup>
      <Footnote>{t('backup.note')}</Footnote>
      {restoreSheet}
    </StackScreen>
  );
}
