import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/FormSheet';
import { SelectField } from '@/components/form/SelectField';
import { AmountField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Card } from '@/domain/cards/card';
import { SIMULATED_MONTHS, type PlannedEntry } from '@/domain/decisions/simulation';
import { createPositiveAmountField } from '@/domain/fieldSchemas';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { useTimingLabel } from './useMonthLabel';

interface PlannedEntrySheetProps {
  entry: PlannedEntry;
  cards: readonly Card[];
  onSave: (entry: PlannedEntry) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function PlannedEntrySheet({
  entry,
  cards,
  onSave,
  onRemove,
  onClose,
}: PlannedEntrySheetProps): ReactElement {
  const { t } = useTranslation(['decisions', 'common']);
  const format = useFormat();
  const homeCurrency = useSetting('homeCurrency');
  const getTimingLabel = useTimingLabel();
  const schema = z.object({
    amount: createPositiveAmountField(useSetting('region')),
    cardId: z.string(),
    monthNumber: z.number().nullable(),
  });
  const form = useZodForm(schema, {
    amount: entry.amount > 0 ? format.amountInput(entry.amount) : '',
    cardId: entry.cardId,
    monthNumber: entry.monthNumber,
  });
  const { control } = form;
  const cardId = useWatch({ control, name: 'cardId' });
  const currency = cards.find(({ id }) => id === cardId)?.currency ?? homeCurrency;

  function removeEntry(): void {
    onRemove?.();
    onClose();
  }

  return (
    <FormSheet
      title={t(`simulator.kinds.${entry.kind}`)}
      form={form}
      submitLabel={t('common:actions.done')}
      onSubmit={async (values) => onSave({ ...entry, ...values })}
      onClose={onClose}
    >
      <RowGroup>
        <AmountField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
          currency={currency}
          autoFocus={entry.amount === 0}
        />
        <SelectField
          control={control}
          name="cardId"
          label={t('simulator.card')}
          options={cards.map(({ id, name }) => ({ value: id, label: name }))}
          isDisabled={cards.length === 1}
        />
        <SelectField
          control={control}
          name="monthNumber"
          label={t('simulator.when')}
          options={[...SIMULATED_MONTHS, null].map((value) => ({
            value,
            label: getTimingLabel(value),
          }))}
        />
      </RowGroup>
      {onRemove && (
        <Button label={t('common:actions.delete')} variant="destructive" onPress={removeEntry} />
      )}
    </FormSheet>
  );
}
