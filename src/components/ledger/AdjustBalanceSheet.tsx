import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { AmountField } from '@/components/form/TextField';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { createBalanceSchema } from '@/domain/ledger/accountForm';
import type { AccountWithBalance } from '@/domain/ledger/accounts';
import { useFormat, useSetting, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { adjustBalance } from '@/stores/ledger/accountActions';

interface AdjustBalanceSheetProps {
  account: AccountWithBalance;
  onClose: () => void;
}

export function AdjustBalanceSheet({ account, onClose }: AdjustBalanceSheetProps): ReactElement {
  const { t } = useTranslation('ledger');
  const stores = useStores();
  const format = useFormat();
  const schema = createBalanceSchema(useSetting('region'));
  const form = useZodForm(schema, { amount: '', isOverdrawn: account.balance < 0 });
  const { control } = form;
  const { data: entered } = schema.safeParse(useWatch({ control }));
  const { currency } = account;

  return (
    <FormSheet
      title={t('adjust.title')}
      form={form}
      onSubmit={({ balance }) => adjustBalance(stores, account.id, balance)}
      onClose={onClose}
    >
      <RowGroup>
        <Row title={account.name} value={format.amount(account.balance, currency)} />
        <AmountField
          control={control}
          name="amount"
          label={t('adjust.actual')}
          currency={currency}
          autoFocus
        />
        <SwitchField control={control} name="isOverdrawn" label={t('accounts.overdrawn')} />
      </RowGroup>
      <Footnote>
        {entered
          ? t('adjust.preview', {
              amount: format.amount(entered.balance - account.balance, currency, {
                showsPlus: true,
              }),
            })
          : t('adjust.hint')}
      </Footnote>
    </FormSheet>
  );
}
