import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { parseAmountInput } from '@/domain/amountInput';
import type { Statement } from '@/domain/cards/card';
import { getCardBalance } from '@/domain/cards/cardBalance';
import { confirmStatement, type StatementFigures } from '@/domain/cards/cardEdits';
import { createStatementSchema } from '@/domain/cards/cardForm';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useDateContext } from '@/hooks/useCardSummaries';
import { useFormat, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { confirmCardStatement } from '@/stores/cards/cardActions';
import { showToast } from '@/stores/toasts/toastStore';

interface StatementSheetProps {
  summary: CardSummary;
  statement: Statement;
  onClose: () => void;
}

/** Confirms or corrects a statement's balance and minimum. */
export function StatementSheet({ summary, statement, onClose }: StatementSheetProps): ReactElement {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const format = useFormat();
  const { today, region } = useDateContext();
  const { cardId, cycleKey } = statement;
  const { currency } = summary.card;
  const form = useZodForm(createStatementSchema(region), {
    balance: format.amountInput(statement.balance),
    minimum: format.amountInput(statement.minimum),
  });
  const { control } = form;
  const balance =
    parseAmountInput(useWatch({ control, name: 'balance' }), region) ?? statement.balance;
  const cardBalance = getCardBalance(
    confirmStatement(summary, cycleKey, { balance, minimum: 0 }),
    today,
  );

  async function saveFigures(figures: StatementFigures): Promise<void> {
    const undo = await confirmCardStatement(stores, { ...figures, cardId, cycleKey });
    showToast(stores, { message: t('statement.confirmed'), undo });
  }

  return (
    <FormSheet
      title={t('statement.closedOn', { date: format.monthDay(statement.closingDate) })}
      form={form}
      submitLabel={t('statement.confirm')}
      onSubmit={saveFigures}
      onClose={onClose}
    >
      <RowGroup>
        <AmountField
          control={control}
          name="balance"
          label={t('statement.balance')}
          currency={currency}
          selectTextOnFocus
        />
        <AmountField
          control={control}
          name="minimum"
          label={t('form.minimumDue')}
          currency={currency}
          selectTextOnFocus
        />
      </RowGroup>
      <Footnote>
        {cardBalance === summary.balance
          ? t('statement.hint')
          : t('statement.balanceAfter', { amount: format.amount(cardBalance, currency) })}
      </Footnote>
    </FormSheet>
  );
}
