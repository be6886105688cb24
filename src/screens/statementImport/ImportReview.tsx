import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { VStack } from '@/components/ui/Stack';
import { listFileAccounts } from '@/domain/statements/fileContents';
import { selectRows } from '@/domain/statements/planImport';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';
import { useStores } from '@/hooks/useStores';
import { playSuccessHaptic } from '@/services/haptics';
import { commitImport, undoImport } from '@/stores/statementImport/importActions';
import type { StatementFile } from '@/stores/statementImport/pickStatement';
import type { ImportPreview } from '@/stores/statementImport/previewImport';
import { showToast } from '@/stores/toasts/toastStore';
import { ImportSummary, type SummaryChoices } from './ImportSummary';
import { MappingSection } from './MappingSection';
import { ReviewList } from './ReviewList';
import { SourceRows, type ImportSource } from './SourceRows';
import { useImportPreview } from './useImportPreview';

const NO_INDEXES: ReadonlySet<number> = new Set();

interface ImportReviewProps {
  file: StatementFile;
  initialAccountId: string | undefined;
  onCancel: () => void;
  onImported: () => void;
}

export function ImportReview({
  file,
  initialAccountId,
  onCancel,
  onImported,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation('statementImport');
  const stores = useStores();
  const navigation = useAppNavigation();
  const { accounts } = useLedger();
  const { run, isRunning } = useAction();
  const fileAccounts = useMemo(() => listFileAccounts(file.statement), [file]);
  const [source, setSource] = useState<ImportSource>({
    accountId: accounts.length === 1 ? accounts[0]?.id : initialAccountId,
    fileAccount: fileAccounts.length > 1 ? undefined : null,
  });
  const [forcedIndexes, setForcedIndexes] = useState(NO_INDEXES);
  const [choices, setChoices] = useState<SummaryChoices>({
    keepsBalance: true,
    addsCategories: false,
  });
  const [commitProgress, setCommitProgress] = useState(0);

  const account = accounts.find(({ id }) => id === source.accountId);
  const accountId = account?.id;
  const request = useMemo(() => {
    const { fileAccount, mapping } = source;
    if (accountId === undefined || fileAccount === undefined) return null;
    return { file, accountId, fileAccount: fileAccount ?? undefined, mapping };
  }, [file, accountId, source]);
  const { preview, progress } = useImportPreview(request);
  const selectedRows = useMemo(
    () => selectRows(preview?.rows ?? [], forcedIndexes),
    [preview, forcedIndexes],
  );

  // Back returns to the choice of a file, which is the previous step.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') navigation.dispatch(action);
    else if (!isRunning) onCancel();
  });

  function changeSource(changes: Partial<ImportSource>): void {
    setSource({ ...source, ...changes });
    setForcedIndexes(NO_INDEXES);
  }

  async function confirmImport(currentPreview: ImportPreview): Promise<void> {
    const options = { ...choices, forcedIndexes, onProgress: setCommitProgress };
    const record = await commitImport(stores, currentPreview, options);
    playSuccessHaptic();
    showToast(stores, {
      message: t(record ? 'result.toast' : 'review.nothingNew'),
      undo: record ? () => undoImport(stores, record.id) : undefined,
    });
    onImported();
  }

  function getConfirmLabel(): string {
    if (!request) return t('review.chooseAccount');
    if (!preview && progress !== null) return t('review.checking');
    const count = selectedRows.length;
    return count > 0 ? t('review.confirm', { count }) : t('review.nothingNew');
  }

  const visibleProgress = isRunning ? commitProgress : progress;
  const footer = (
    <>
      {visibleProgress !== null && (
        <ProgressBar
          ratio={visibleProgress}
          label={t(isRunning ? 'review.importing' : 'review.checking')}
        />
      )}
      <Button
        label={getConfirmLabel()}
        isBusy={isRunning}
        isDisabled={progress !== null || selectedRows.length === 0}
        onPress={() => preview && void run(() => confirmImport(preview))}
      />
    </>
  );

  const header = (
    <VStack gap="md">
      <SourceRows file={file} fileAccounts={fileAccounts} source={source} onChange={changeSource} />
      {account && preview && (
        <>
          <ImportSummary
            account={account}
            preview={preview}
            selectedRows={selectedRows}
            choices={choices}
            onChange={setChoices}
          />
          <MappingSection
            statement={file.statement}
            mapping={source.mapping ?? preview.mapping}
            isCard={account.type === 'card'}
            onChange={(mapping) => changeSource({ mapping })}
          />
        </>
      )}
    </VStack>
  );

  return (
    <StackScreen
      title={t('review.title')}
      actions={<PrivacyModeButton />}
      footer={footer}
      isScrollable={false}
    >
      <ReviewList
        header={header}
        preview={preview}
        account={account}
        forcedIndexes={forcedIndexes}
        onForcedIndexesChange={setForcedIndexes}
      />
    </StackScreen>
  );
}
