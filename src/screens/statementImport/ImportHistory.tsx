import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { ImportRecord } from '@/database/repositories/imports';
import { useAction } from '@/hooks/useAction';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useStores } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { undoImport } from '@/stores/statementImport/importActions';
import { dismissToast, showToast } from '@/stores/toasts/toastStore';
import { formatDateRange } from './formatDateRange';

export function ImportHistory({ records }: { records: readonly ImportRecord[] }): ReactElement {
  const { t } = useTranslation('statementImport');
  const stores = useStores();
  const format = useFormat();
  const { accounts } = useLedger();
  const { run, isRunning } = useAction();
  const [recordToUndo, setRecordToUndo] = useState<ImportRecord | null>(null);

  function confirmUndo(record: ImportRecord): void {
    // The toast of the last import would cover the sheet's button.
    dismissToast(stores);
    setRecordToUndo(record);
  }

  async function undoRecord({ id }: ImportRecord): Promise<void> {
    await undoImport(stores, id);
    setRecordToUndo(null);
    showToast(stores, { message: t('history.undone') });
  }

  function describeRecord(record: ImportRecord): string {
    const accountName = accounts.find(({ id }) => id === record.accountId)?.name;
    const rowCount = t('rowCount', { count: record.rowCount });
    return `${joinLabels([rowCount, accountName])}\n${formatDateRange(format, record)}`;
  }

  return (
    <>
      {records.length > 0 && (
        <Section title={t('history.title')}>
          <CollapsibleRows
            rows={records.map((record) => (
              <Row
                key={record.id}
                icon={FileText}
                iconColor="gray"
                title={record.fileName}
                subtitle={describeRecord(record)}
                control={
                  <IconButton
                    icon={Undo2}
                    label={t('history.undoFile', { name: record.fileName })}
                    variant="outline"
                    isDirectional
                    onPress={() => confirmUndo(record)}
                  />
                }
              />
            ))}
          />
        </Section>
      )}
      {recordToUndo && (
        <ConfirmSheet
          title={t('history.confirmTitle')}
          message={t('history.confirmMessage', { name: recordToUndo.fileName })}
          confirmLabel={t('history.confirm')}
          isDestructive
          isBusy={isRunning}
          onConfirm={() => void run(() => undoRecord(recordToUndo))}
          onClose={() => setRecordToUndo(null)}
        />
      )}
    </>
  );
}
