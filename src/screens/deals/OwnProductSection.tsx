import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { LoggedPrice, Product } from '@/domain/deals/product';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useStores } from '@/hooks/useStores';
import { deleteLoggedPrice, deleteOwnProduct } from '@/stores/deals/ownProductActions';

/** The price log of a product that is tracked by hand, with Edit and Delete. */
export function OwnProductSection({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('deals');
  const stores = useStores();
  const navigation = useAppNavigation();
  const format = useFormat();
  const prices = useStore(stores.deals.own, (state) => state.prices)
    .filter(({ productId }) => productId === product.id)
    .reverse();

  function renderPrice(price: LoggedPrice): ReactElement {
    const date = format.date(price.date);
    return (
      <Row
        key={price.id}
        title={date}
        trailing={<Amount amount={price.price} currency={product.currency} />}
        control={
          prices.length > 1 && (
            <UndoableDeleteButton
              label={t('own.deletePrice', { date })}
              message={t('own.priceDeleted')}
              variant="plain"
              onDelete={() => deleteLoggedPrice(stores, price)}
            />
          )
        }
      />
    );
  }

  return (
    <Section title={t('own.log')}>
      <CollapsibleRows rows={prices.map(renderPrice)} />
      <Button
        label={t('form.editTitle')}
        icon={Pencil}
        variant="secondary"
        onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
      />
      <DeleteButton
        label={t('own.delete')}
        itemName={product.title}
        message={t('own.deleteMessage')}
        onDelete={() => deleteOwnProduct(stores, product.id)}
      />
    </Section>
  );
}
