import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { HStack, VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/domain/ledger/accounts';
import { sumBy } from '@/domain/money';
import { listFileCurrencies } from '@/domain/statements/fileContents';
import { splitByBalanceDate, type PlannedRow } from '@/domain/statements/planImport';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useLedger } from '@/hooks/useLedger';
import { useFormat } from '@/hooks/useStores';
import { joinNames } from '@/i18n/joinLabels';
import { getDateRange } from '@/stores/statementImport/ledgerContext';
import type { ImportPreview } from '@/stores/statementImport/previewImport';
import { formatDateRange } from './formatDateRange';

export interface SummaryChoices {
  keepsBalance: boolean;
  addsCategories: boolean;
}

interface ImportSummaryProps {
  account: Account;
  preview: ImportPreview;
  selectedRows: readonly PlannedRow[];
  choices: SummaryChoices;
  onChange: (choices: SummaryChoices) => void;
}

/** What the import will add, and what the account's balance will be. */
export function ImportSummary({
  account,
  preview,
  selectedRows,
  choices,
  onChange,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('statementImport');
  const format = useFormat();
  const asset = useLedger().assetAccounts.find(({ id }) => id === account.id);
  const card = useCardSummaries().find((summary) => summary.card.id === account.id);
  const { currency } = account;
  const { file, fileAccount, balanceDate, rejectedRows, unknownLabels } = preview;
  const skippedCount = preview.rows.length - selectedRows.length;
  const otherCurrencies = useMemo(
    () => listFileCurrencies(file.statement, fileAccount).filter((code) => code !== currency),
    [file, fileAccount, currency],
  );

  const { pastAmount, laterAmount } = splitByBalanceDate(selectedRows, balanceDate);
  const balance = card
    ? card.balance - laterAmount
    : (asset?.balance ?? 0) + laterAmount + (choices.keepsBalance ? 0 : pastAmount);
  const balanceNote = t('summary.keepBalanceHint', { date: format.date(balanceDate) });
  const offersBalanceChoice = !card && pastAmount !== 0;
  const offersCategories = !account.isDemo && unknownLabels.length > 0;

  return (
    <>
      {account.isDemo && <DemoItemBanner />}
      {otherCurrencies.length > 0 && (
        <Banner
          color="warning"
          icon={TriangleAlert}
          message={t('summary.otherCurrency', { codes: otherCurrencies.join(', '), currency })}
        />
      )}
      <Card tint="accent">
        <VStack gap="none">
          <Text role="heading" variant="large">
            {selectedRows.length > 0
              ? t('summary.newCount', { count: selectedRows.length })
              : t('summary.noneNew')}
          </Text>
          <Text variant="subtitle" color="textSecondary">
            {preview.rows.length > 0
              ? formatDateRange(format, getDateRange(preview.rows))
              : t('summary.checkColumns')}
          </Text>
        </VStack>
        {selectedRows.length > 0 && (
          <VStack>
            <TotalRow label={t('columns.credit')}>
              <Amount
                amount={sumBy(selectedRows, ({ amount }) => Math.max(0, amount))}
                currency={currency}
                color="positive"
              />
            </TotalRow>
            <TotalRow label={t('columns.debit')}>
              <Amount
                amount={sumBy(selectedRows, ({ amount }) => Math.max(0, -amount))}
                currency={currency}
              />
            </TotalRow>
            <TotalRow label={t('summary.balanceAfter')}>
              <Amount amount={balance} currency={currency} />
            </TotalRow>
          </VStack>
        )}
        {skippedCount + rejectedRows.length > 0 && (
          <HStack wraps>
            {skippedCount > 0 && (
              <Badge label={t('summary.duplicates', { total: skippedCount })} color="warning" />
            )}
            {rejectedRows.length > 0 && (
              <Badge
                label={t('summary.rejected', { total: rejectedRows.length })}
                color="negative"
              />
            )}
          </HStack>
        )}
        {card && pastAmount !== 0 && (
          <Text variant="subtitle" color="textSecondary">
            {balanceNote}
          </Text>
        )}
      </Card>
      {(offersBalanceChoice || offersCategories) && (
        <RowGroup>
          {offersBalanceChoice && (
            <SwitchRow
              title={t('summary.keepBalance')}
              subtitle={choices.keepsBalance ? balanceNote : t('summary.changeBalanceHint')}
              isOn={choices.keepsBalance}
              onChange={(keepsBalance) => onChange({ ...choices, keepsBalance })}
            />
          )}
          {offersCategories && (
            <SwitchRow
              title={t('summary.addCategories')}
              subtitle={joinNames(unknownLabels)}
              isOn={choices.addsCategories}
              onChange={(addsCategories) => onChange({ ...choices, addsCategories })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

function TotalRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <HStack accessible justify="space-between" wraps>
      <Text color="textSecondary">{label}</Text>
      {children}
    </HStack>
  );
}
