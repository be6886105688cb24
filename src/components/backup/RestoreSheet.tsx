import type { Language } from '@duemap/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { countBackupRows, type BackupContent } from '@/domain/backup';
import { toLocalDate } from '@/domain/dates';
import type { ProgressListener } from '@/domain/progress';
import { describeError } from '@/i18n/describeError';
import { getFormatter } from '@/i18n/formatter';

const SUMMARY_TABLES = ['cards', 'loans', 'subscriptions', 'transactions', 'budgets'] as const;

interface RestoreSheetProps {
  backup: BackupContent;
  onRestore: (onProgress: ProgressListener) => Promise<void>;
  onClose: () => void;
}

/** Shows what a backup holds and asks before replacing. It uses no store, so recovery can show it. */
export function RestoreSheet({ backup, onRestore, onClose }: RestoreSheetProps): ReactElement {
  const { t, i18n } = useTranslation('privacy');
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const language = i18n.language as Language;
  const format = getFormatter({ language, region: backup.settings.region, privacyMode: false });

  async function runRestore(): Promise<void> {
    setProgress(0);
    setErrorMessage(null);
    try {
      await onRestore(setProgress);
      onClose();
    } catch (error) {
      setErrorMessage(describeError(i18n, error));
      setProgress(null);
    }
  }

  return (
    <Sheet
      title={t('restore.sheetTitle', {
        date: format.date(toLocalDate(new Date(backup.createdAt))),
      })}
      // Closing during a restore would hide its progress and its error.
      onClose={() => progress === null && onClose()}
    >
      <RowGroup>
        {SUMMARY_TABLES.map((name) => (
          <Row
            key={name}
            title={t(`restore.tables.${name}`)}
            value={format.number(countBackupRows(backup.tables, name))}
          />
        ))}
      </RowGroup>
      <Banner
        color={errorMessage ? 'negative' : 'warning'}
        message={errorMessage ?? t('restore.warning')}
      />
      {progress !== null && <ProgressBar ratio={progress} label={t('restore.progress')} />}
      <Button
        label={t('restore.confirm')}
        isBusy={progress !== null}
        onPress={() => void runRestore()}
      />
    </Sheet>
  );
}
