import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import { getYear } from '@/domain/dates';
import type { Account } from '@/domain/ledger/accounts';
import type { PlannedRow } from '@/domain/statements/planImport';
import type { RejectedRow, RejectionReason } from '@/domain/statements/statement';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

/** These rows are left out by design; the others are errors in the file or in the mapping. */
const EXPECTED_REASONS: readonly RejectionReason[] = ['pending', 'canceled', 'balance'];

interface PlannedRowItemProps {
  row: PlannedRow;
  account: Account;
  isForced: boolean;
  onToggle: () => void;
}

export function PlannedRowItem({
  row,
  account,
  isForced,
  onToggle,
}: PlannedRowItemProps): ReactElement {
  const { t } = useTranslation(['statementImport', 'ledger']);
  const format = useFormat();
  const getCategoryName = useCategoryName();
  const { categories } = useLedger();
  const { amount, type, categoryId, duplicateKind } = row;
  const isThisYear = getYear(row.date) === getYear(useToday());
  const date = isThisYear ? format.monthDay(row.date) : format.date(row.date);
  const isSkipped = duplicateKind !== null && !isForced;
  const creditColor = amount > 0 && type !== 'transfer' ? 'positive' : 'text';
  const rowProps = {
    title: row.description || t('rows.noDescription'),
    trailing: (
      <Amount
        amount={amount}
        currency={account.currency}
        showsPlus
        color={isSkipped ? 'textSecondary' : creditColor}
      />
    ),
  };

  if (duplicateKind !== null) {
    const status = t(isForced ? 'rows.forced' : `rows.duplicateKinds.${duplicateKind}`);
    return (
      <Row
        {...rowProps}
        role="checkbox"
        aria-checked={isForced}
        icon={isForced ? SquareCheck : Square}
        iconColor={isForced ? 'accent' : 'gray'}
        subtitle={joinLabels([date, status])}
        subtitleColor={isForced ? 'textSecondary' : 'warning'}
        onPress={onToggle}
      />
    );
  }

  function describeRow(): string | null {
    if (type === 'transfer')
      return t(account.type === 'card' ? 'ledger:kinds.payment' : 'ledger:kinds.transfer');
    if (categoryId !== null) return getCategoryName(categoryId);
    return type === 'expense' && amount > 0 ? t('ledger:kinds.refund') : null;
  }

  const appearance = getCategoryAppearance(categories.find(({ id }) => id === categoryId));
  return (
    <Row
      {...rowProps}
      {...appearance}
      icon={type === 'transfer' ? ArrowLeftRight : appearance.icon}
      subtitle={joinLabels([date, describeRow()])}
    />
  );
}

export function RejectedRowItem({ row }: { row: RejectedRow }): ReactElement {
  const { t } = useTranslation('statementImport');
  // The offending text can be an amount.
  const hidesValue = useSetting('privacyMode');
  const isExpected = EXPECTED_REASONS.includes(row.reason);
  const line = t('rows.line', { number: row.lineNumber });
  return (
    <Row
      icon={isExpected ? CircleMinus : CircleAlert}
      iconColor={isExpected ? 'gray' : 'negative'}
      title={t(`rejections.${row.reason}`)}
      subtitle={joinLabels([line, !hidesValue && row.value])}
    />
  );
}
