import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { parseAmountInput } from '@/domain/amountInput';
import { createPositiveAmountField } from '@/domain/fieldSchemas';
import type { TrackedLoan } from '@/domain/loans/trackLoan';
import { useFormId } from '@/hooks/useFormId';
import { useFormat, useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { logLineDraw } from '@/stores/loans/loanActions';
import { showToast } from '@/stores/toasts/toastStore';

interface DrawSheetProps {
  line: TrackedLoan;
  onClose: () => void;
}

export function DrawSheet({ line: { loan, balance }, onClose }: DrawSheetProps): ReactElement {
  const { t } = useTranslation(['loans', 'cards', 'common']);
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const region = useSetting('region');
  const id = useFormId();
  const schema = z.object({ amount: createPositiveAmountField(region), date: z.string() });
  const form = useZodForm(schema, { amount: '', date: today });
  const { control } = form;
  const typedAmount = parseAmountInput(useWatch({ control, name: 'amount' }), region) ?? 0;
  const availableCredit = loan.principal - balance - typedAmount;

  async function saveDraw(values: z.output<typeof schema>): Promise<void> {
    const undo = await logLineDraw(stores, { ...values, id, loanId: loan.id });
    const amount = format.amount(values.amount, loan.currency);
    showToast(stores, { message: t('draw.saved', { amount }), undo });
  }

  return (
    <FormSheet title={t('draw.action')} form={form} onSubmit={saveDraw} onClose={onClose}>
      <RowGroup>
        <AmountField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
          currency={loan.currency}
        />
        <DateField control={control} name="date" label={t('common:fields.date')} maxDate={today} />
      </RowGroup>
      <Footnote>
        {t(availableCredit < 0 ? 'cards:tile.overLimit' : 'cards:tile.available', {
          amount: format.amount(Math.abs(availableCredit), loan.currency),
        })}
      </Footnote>
    </FormSheet>
  );
}
