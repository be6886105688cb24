import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Product } from '@/domain/deals/product';
import { createPositiveAmountField } from '@/domain/fieldSchemas';
import { useFormId } from '@/hooks/useFormId';
import { useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { logPrice } from '@/stores/deals/ownProductActions';

export function LogPriceButton({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('deals');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('own.logPrice')} icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && <LogPriceSheet product={product} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function LogPriceSheet({
  product,
  onClose,
}: {
  product: Product;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['deals', 'common']);
  const stores = useStores();
  const today = useToday();
  const region = useSetting('region');
  const id = useFormId();
  const form = useZodForm(
    z.object({ price: createPositiveAmountField(region), date: z.iso.date() }),
    { price: '', date: today },
  );

  return (
    <FormSheet
      title={t('own.logPrice')}
      form={form}
      onSubmit={(values) => logPrice(stores, { ...values, id, productId: product.id })}
      onClose={onClose}
    >
      <RowGroup>
        <AmountField
          control={form.control}
          name="price"
          label={t('form.price')}
          currency={product.currency}
          autoFocus
        />
        <DateField
          control={form.control}
          name="date"
          label={t('common:fields.date')}
          maxDate={today}
        />
      </RowGroup>
    </FormSheet>
  );
}
