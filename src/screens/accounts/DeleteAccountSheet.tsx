import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Account } from '@/domain/ledger/accounts';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useFormat, useStores } from '@/hooks/useStores';
import { deleteAccount } from '@/stores/ledger/accountActions';
import { createCountQuery } from '@/stores/ledger/ledgerQueries';

interface DeleteAccountSheetProps {
  account: Account;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({
  account,
  onDeleted,
  onClose,
}: DeleteAccountSheetProps): ReactElement | null {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const format = useFormat();
  const { run, isRunning } = useAction();
  const rowCount = useLiveQuery(
    useMemo(() => createCountQuery({ accountId: account.id }), [account.id]),
  );
  if (rowCount === undefined) return null;

  async function deleteAndLeave(): Promise<void> {
    await deleteAccount(stores, account.id);
    onClose();
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('common:delete.title', { name: account.name })}
      message={t('accounts.deleteMessage', { rowCount: format.number(rowCount) })}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isBusy={isRunning}
      onConfirm={() => void run(deleteAndLeave)}
      onClose={onClose}
    />
  );
}
