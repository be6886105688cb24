import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { AmountField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { createAmountField } from '@/domain/fieldSchemas';
import { useFormat, useSetting, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { updateCardBalance } from '@/stores/cards/cardActions';
import { showToast } from '@/stores/toasts/toastStore';

interface BalanceSheetProps {
  summary: CardSummary;
  onClose: () => void;
}

export function BalanceSheet({ summary, onClose }: BalanceSheetProps): ReactElement {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const format = useFormat();
  const schema = z.object({
    amount: createAmountField(useSetting('region')),
    isInCredit: z.boolean(),
  });
  const form = useZodForm(schema, {
    amount: format.amountInput(summary.balance),
    isInCredit: summary.balance < 0,
  });

  async function saveBalance({ amount, isInCredit }: z.output<typeof schema>): Promise<void> {
    const balance = isInCredit ? -amount : amount;
    const undo = await updateCardBalance(stores, { cardId: summary.card.id, balance });
    showToast(stores, { message: t('detail.balanceUpdated'), undo });
  }

  return (
    <FormSheet
      title={t('detail.updateBalance')}
      form={form}
      onSubmit={saveBalance}
      onClose={onClose}
    >
      <RowGroup>
        <AmountField
          control={form.control}
          name="amount"
          label={t('balance')}
          currency={summary.card.currency}
          selectTextOnFocus
        />
        <SwitchField
          control={form.control}
          name="isInCredit"
          label={t('detail.inCredit')}
          hint={t('detail.inCreditHint')}
        />
      </RowGroup>
      <Footnote>{t('detail.balanceHint')}</Footnote>
    </FormSheet>
  );
}
