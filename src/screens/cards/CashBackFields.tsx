import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { useCategoryOptions } from '@/components/ledger/useCategoryOptions';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useCategoryName } from '@/hooks/useLedger';
import type { CardForm } from './useCardForm';

export function CashBackFields({ form }: { form: CardForm }): ReactElement {
  const { t } = useTranslation('cards');
  const getCategoryName = useCategoryName();
  const { fields, append } = useFieldArray({ control: form.control, name: 'cashBackRates' });
  const [isChoosing, setIsChoosing] = useState(false);
  const unusedOptions = useCategoryOptions('expense').filter(({ value }) =>
    fields.every(({ categoryId }) => categoryId !== value),
  );

  return (
    <Section title={t('cashBack.title')} footnote={t('cashBack.hint')}>
      <RowGroup>
        {fields.map(({ id, categoryId }, index) => (
          <TextField
            key={id}
            control={form.control}
            name={`cashBackRates.${index}.percent`}
            label={getCategoryName(categoryId)}
            placeholder="0"
            unit="%"
            inputMode="decimal"
          />
        ))}
        {unusedOptions.length > 0 && (
          <Row icon={Plus} title={t('cashBack.add')} onPress={() => setIsChoosing(true)} />
        )}
      </RowGroup>
      {isChoosing && (
        <OptionSheet
          title={t('cashBack.add')}
          options={unusedOptions}
          value={undefined}
          onChange={(categoryId) => append({ categoryId, percent: '' })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
