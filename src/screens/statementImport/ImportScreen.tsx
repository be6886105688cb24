import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAccountState } from '@/components/ledger/NoAccountState';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/constants/routes';
import { UserError } from '@/domain/userError';
import { useAction } from '@/hooks/useAction';
import { useLedger } from '@/hooks/useLedger';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useStores } from '@/hooks/useStores';
import { describeError } from '@/i18n/describeError';
import { IMPORTS_QUERY } from '@/stores/statementImport/importActions';
import { pickStatement, type StatementFile } from '@/stores/statementImport/pickStatement';
import { ImportHistory } from './ImportHistory';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';

const FORMAT_NAMES = ['CSV', 'OFX', 'QFX', 'QIF'];

export function ImportScreen({ route }: RootScreenProps<'Import'>): ReactElement {
  const { t, i18n } = useTranslation('statementImport');
  const stores = useStores();
  const { accounts } = useLedger();
  const { run, isRunning } = useAction();
  const [file, setFile] = useState<StatementFile | null>(null);
  const [refusal, setRefusal] = useState<UserError | null>(null);
  const [lastImportId, setLastImportId] = useState<string>();
  const records = useLiveQuery(IMPORTS_QUERY) ?? [];
  const lastRecord = records.find(({ id }) => id === lastImportId);

  async function pickFile(): Promise<void> {
    setRefusal(null);
    try {
      setFile(await pickStatement(stores));
    } catch (error) {
      // A refusal says what to do next, which takes longer to read than a toast lasts.
      if (!(error instanceof UserError)) throw error;
      setRefusal(error);
    }
  }

  function finishImport(): void {
    setLastImportId(file?.importId);
    setFile(null);
  }

  if (accounts.length === 0) {
    return (
      <StackScreen title={t('title')}>
        <NoAccountState />
      </StackScreen>
    );
  }

  if (file) {
    return (
      <ImportReview
        file={file}
        initialAccountId={route.params?.accountId}
        onCancel={() => setFile(null)}
        onImported={finishImport}
      />
    );
  }

  return (
    <StackScreen title={t('title')}>
      {refusal && (
        <Banner
          color="negative"
          icon={TriangleAlert}
          title={t('start.refused')}
          message={describeError(i18n, refusal)}
        />
      )}
      {lastRecord && <ImportResult record={lastRecord} />}
      <Card tint="accent">
        <VStack align="center" gap="md">
          <IconTile icon={FileUp} size={64} />
          <Text role="heading" variant="title" isCentered>
            {t('start.title')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('start.message')}
          </Text>
          <HStack wraps justify="center">
            {FORMAT_NAMES.map((name) => (
              <Badge key={name} label={name} color="gray" />
            ))}
          </HStack>
        </VStack>
        <Button
          label={t('start.pick')}
          variant={lastRecord ? 'secondary' : 'primary'}
          isBusy={isRunning}
          onPress={() => void run(pickFile)}
        />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('start.limits')}
        </Text>
      </Card>
      <ImportHistory records={records} />
    </StackScreen>
  );
}
