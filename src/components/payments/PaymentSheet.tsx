import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import type { LiveQuery } from '@/database/database';
import { findPaymentRecord, type PaymentRecord } from '@/database/repositories/payments';
import { parseAmountInput } from '@/domain/amountInput';
import type { IsoDate } from '@/domain/dates';
import { createPositiveAmountField } from '@/domain/fieldSchemas';
import type { Currency, MinorUnits } from '@/domain/money';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useFormat, useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toasts/toastStore';
import type { Undo } from '@/stores/undo';
import { PaymentAccountField } from './PaymentAccountField';

interface PaymentValues {
  amount: MinorUnits;
  date: IsoDate;
  sourceAccountId: string | null;
}

interface PaymentDraft {
  /** `null` while its text is not valid. */
  amount: MinorUnits | null;
  date: IsoDate;
}

interface PaymentSheetProps {
  title: string;
  currency: Currency;
  isDemo: boolean;
  /** An amount of 0 leaves the field empty. */
  defaults: PaymentValues;
  /** Above the fields, such as amounts that one tap fills in. `null` clears the amount. */
  renderHeader?: (draft: PaymentDraft, setAmount: (amount: MinorUnits | null) => void) => ReactNode;
  /** Under the fields. */
  renderPreview?: (draft: PaymentDraft) => ReactNode;
  onSave: (values: PaymentValues) => Promise<Undo>;
  onDelete?: () => Promise<Undo>;
  onClose: () => void;
}

/** The form of one payment. It shows the toast with Undo after a save or a delete. */
export function PaymentSheet(props: PaymentSheetProps): ReactElement {
  const { title, currency, isDemo, defaults, onSave, onDelete, onClose } = props;
  const { t } = useTranslation(['cards', 'common']);
  const stores = useStores();
  const format = useFormat();
  const today = useToday();
  const { run } = useAction();
  const region = useSetting('region');
  const schema = z.object({
    amount: createPositiveAmountField(region),
    date: z.string(),
    sourceAccountId: z.string().nullable(),
  });
  const toText = (amount: MinorUnits | null): string => (amount ? format.amountInput(amount) : '');
  const form = useZodForm(schema, { ...defaults, amount: toText(defaults.amount) });
  const { control } = form;
  const [amountText, date] = useWatch({ control, name: ['amount', 'date'] });
  const draft = { amount: parseAmountInput(amountText, region), date };

  function setAmount(amount: MinorUnits | null): void {
    form.setValue('amount', toText(amount), { shouldValidate: amount !== null });
  }

  async function savePayment(values: PaymentValues): Promise<void> {
    const undo = await onSave(values);
    playSuccessHaptic();
    const amount = format.amount(values.amount, currency);
    showToast(stores, { message: t('payments.saved', { amount }), undo });
  }

  async function deletePayment(): Promise<void> {
    showToast(stores, { message: t('payments.deleted'), undo: await onDelete?.() });
    onClose();
  }

  return (
    <FormSheet title={title} form={form} onSubmit={savePayment} onClose={onClose}>
      {props.renderHeader?.(draft, setAmount)}
      <RowGroup>
        <AmountField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
          currency={currency}
        />
        <DateField control={control} name="date" label={t('common:fields.date')} maxDate={today} />
        <PaymentAccountField
          control={control}
          name="sourceAccountId"
          currency={currency}
          isDemo={isDemo}
        />
      </RowGroup>
      {props.renderPreview?.(draft)}
      {onDelete && (
        <Button
          label={t('payments.delete')}
          variant="destructive"
          onPress={() => void run(deletePayment)}
        />
      )}
    </FormSheet>
  );
}

interface EditPaymentSheetProps extends Omit<PaymentSheetProps, 'title' | 'defaults' | 'isDemo'> {
  paymentId: string;
}

/** Opens a stored payment, with the account that it debited. */
export function EditPaymentSheet({
  paymentId,
  ...sheetProps
}: EditPaymentSheetProps): ReactElement | null {
  const { t } = useTranslation('cards');
  const query = useMemo<LiveQuery<PaymentRecord | null>>(
    () => ({ tables: [], load: (db) => findPaymentRecord(db, paymentId) }),
    [paymentId],
  );
  const record = useLiveQuery(query);
  if (!record) return null;
  const { amount, date, isDemo } = record.payment;
  return (
    <PaymentSheet
      {...sheetProps}
      title={t('payments.edit')}
      isDemo={isDemo}
      defaults={{ amount, date, sourceAccountId: record.source?.accountId ?? null }}
    />
  );
}
