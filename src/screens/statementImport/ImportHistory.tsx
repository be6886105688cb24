import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ImportRecord } from '@/database/repositories/imports';
import { getYearMonth } from '@/domain/dates';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useFormat, useStores } from '@/hooks/useStores';
import { IMPORTS_QUERY, undoImport } from '@/stores/statementImport/importActions';
import { showToast } from '@/stores/toasts/toastStore';
import { formatDateRange } from './formatDateRange';

const MAX_LISTED_COUNT = 20;

function ImportResult({ record }: { record: ImportRecord }): ReactElement {
  const { t } = useTranslation('statementImport');
  const navigation = useAppNavigation();
  const format = useFormat();
  const month = getYearMonth(record.endDate);
  const ledgerParams = { month, accountId: record.accountId };
  return (
    <Card tint="positive">
      <HStack gap="md">
        <IconTile icon={CircleCheck} color="positive" size={48} />
        <VStack gap="none" isFlexible>
          <Text role="heading" variant="title">
            {t('result.title', { count: record.rowCount })}
          </Text>
          <Text variant="subtitle" color="textSecondary">
            {formatDateRange(format, record)}
          </Text>
        </VStack>
      </HStack>
      <HStack wraps>
        <Button
          label={t('result.openInsights')}
          isCompact
          onPress={() => navigation.navigate('Insights', { month })}
        />
        <Button
          label={t('result.openLedger')}
          variant="secondary"
          isCompact
          onPress={() => navigation.popTo('Tabs', { screen: 'Ledger', params: ledgerParams })}
        />
      </HStack>
    </Card>
  );
}

interface ImportHistoryProps {
  /** The import that was just made. Its result is shown until it is undone. */
  lastImportId: string | undefined;
  /** Goes between that result and the list of past imports. */
  children: ReactNode;
}

export function ImportHistory({ lastImportId, children }: ImportHistoryProps): ReactElement {
  const { t } = useTranslation('statementImport');
  const stores = useStores();
  const format = useFormat();
  const { accounts } = useLedger();
  const { run, isRunning } = useAction();
  const records = useLiveQuery(IMPORTS_QUERY) ?? [];
  const [recordToUndo, setRecordToUndo] = useState<ImportRecord | null>(null);
  const lastRecord = records.find(({ id }) => id === lastImportId);

  async function undoRecord({ id }: ImportRecord): Promise<void> {
    await undoImport(stores, id);
    setRecordToUndo(null);
    showToast(stores, { message: t('history.undone') });
  }

  function describeRecord(record: ImportRecord): string {
    const accountName = accounts.find(({ id }) => id === record.accountId)?.name;
    const rowCount = t('rowCount', { count: record.rowCount });
    return `${accountName} · ${rowCount}\n${formatDateRange(format, record)}`;
  }

  return (
    <>
      {lastRecord && <ImportResult record={lastRecord} />}
      {children}
      {records.length > 0 && (
        <Section title={t('history.title')}>
          <RowGroup>
            {records.slice(0, MAX_LISTED_COUNT).map((record) => (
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
                    onPress={() => setRecordToUndo(record)}
                  />
                }
              />
            ))}
          </RowGroup>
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
