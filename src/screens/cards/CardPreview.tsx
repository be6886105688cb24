import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardFace } from '@/components/cards/CardFace';
import { VStack } from '@/components/ui/Stack';
import { parseAmountInput } from '@/domain/amountInput';
import { useSetting } from '@/hooks/useStores';
import { CardColorField } from './CardColorField';
import type { CardForm } from './useCardForm';

/** The card as it is typed, above its color swatches. */
export function CardPreview({ form }: { form: CardForm }): ReactElement {
  const { t } = useTranslation('cards');
  const region = useSetting('region');
  const [name, last4, currency, colorIndex, limitText, balanceText] = useWatch({
    control: form.control,
    name: ['name', 'last4', 'currency', 'colorIndex', 'creditLimit', 'balance'],
  });
  const balance = parseAmountInput(balanceText, region) ?? 0;
  const card = {
    name: name.trim() || t('form.namePlaceholder'),
    last4: last4.trim() || null,
    currency,
    colorIndex,
    creditLimit: parseAmountInput(limitText, region) ?? 0,
  };
  return (
    <VStack gap="xs">
      <CardFace card={card} balance={balance} />
      <CardColorField form={form} />
    </VStack>
  );
}
