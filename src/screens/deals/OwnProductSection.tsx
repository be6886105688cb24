import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { UndoableDeleteButton } from '@/components/ledger/UndoableDeleteButton';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { LoggedPrice, Product } from '@/domain/deals/product';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useStores } from '@/hooks/useStores';
import { deleteLoggedPrice, deleteOwnProduct } from '@/stores/deals/ownProductActions';
import { showToast } from '@/stores/toasts/toastStore';

/** The price log of a product that is tracked by hand, with Edit and Delete. */
export function OwnProductSection({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('deals');
  const stores = useStores();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { run } = useAction();
  const prices = useStore(stores.deals.own, (state) => state.prices)
    .filter(({ productId }) => productId === product.id)
    .reverse();

  async function deleteProduct(): Promise<void> {
    // Leaving first keeps the screen from showing its not-found state.
    navigation.goBack();
    const undo = await deleteOwnProduct(stores, product.id);
    showToast(stores, { message: t('own.deleted'), undo });
  }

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
      <Button
        label={t('own.delete')}
        icon={Trash}
        variant="destructive"
        onPress={() => void run(deleteProduct)}
      />
    </Section>
  );
}
