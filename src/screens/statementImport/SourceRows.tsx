import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createAccountOption } from '@/components/ledger/accountAppearance';
import { OptionList } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import type { StatementMapping } from '@/domain/statements/statement';
import { useLedger } from '@/hooks/useLedger';
import { joinLabels } from '@/i18n/joinLabels';
import type { StatementFile } from '@/stores/statementImport/pickStatement';

const MAX_FILE_ACCOUNT_COUNT = 30;

export interface ImportSource {
  accountId: string | undefined;
  /** `null` selects every row of the file. `undefined` means that the user has yet to choose. */
  fileAccount: string | null | undefined;
  /** Set once the user changes the remembered or guessed mapping. */
  mapping?: StatementMapping;
}

interface SourceRowsProps {
  file: StatementFile;
  fileAccounts: readonly string[];
  source: ImportSource;
  onChange: (changes: Partial<ImportSource>) => void;
}

/** Shows the file and the accounts. The first choice that is still open is asked as a list. */
export function SourceRows({
  file,
  fileAccounts,
  source,
  onChange,
}: SourceRowsProps): ReactElement {
  const { t } = useTranslation('statementImport');
  const { accounts } = useLedger();
  const { format, rows } = file.statement;
  const fileAccountChoice = {
    options: [
      ...fileAccounts
        .slice(0, MAX_FILE_ACCOUNT_COUNT)
        .map((name) => ({ value: name, label: name })),
      { value: null, label: t('source.allFileAccounts') },
    ],
    value: source.fileAccount,
    onChange: (fileAccount: string | null) => onChange({ fileAccount }),
  };
  const accountChoice = {
    options: accounts.map(createAccountOption),
    value: source.accountId,
    // Each account remembers its own mapping.
    onChange: (accountId: string) => onChange({ accountId, mapping: undefined }),
  };
  const hasFileAccount = source.fileAccount !== undefined;
  const hasAccount = accounts.some(({ id }) => id === source.accountId);

  return (
    <>
      <RowGroup>
        <Row
          icon={FileText}
          title={file.name}
          subtitle={joinLabels([t('rowCount', { count: rows.length }), format.toUpperCase()])}
        />
        {hasFileAccount && fileAccounts.length > 1 && (
          <SelectRow<string | null> title={t('source.fileAccount')} {...fileAccountChoice} />
        )}
        {hasAccount && <SelectRow title={t('source.account')} {...accountChoice} />}
      </RowGroup>
      {!hasFileAccount && (
        <Section title={t('source.askFileAccount')}>
          <OptionList<string | null> {...fileAccountChoice} />
        </Section>
      )}
      {hasFileAccount && !hasAccount && (
        <Section title={t('source.askAccount')}>
          <OptionList {...accountChoice} />
        </Section>
      )}
    </>
  );
}
