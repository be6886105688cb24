import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { LoggedPrice, Product } from '@/domain/deals/product';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useStores } from '@/hooks/useStores';
import { deleteLoggedPrice, deleteOwnProduct } from '@/stores/deals/ownProductActions';
import { showToast } from '@/stores/toasts/toastStore';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

/** The price log of a product that is tracked by hand, with Edit and Delete. */
export function OwnProductSection({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation(['deals', 'common']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { run } = useAction();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const prices = useStore(stores.deals.own, (state) => state.prices)
    .filter(({ productId }) => productId === product.id)
    .reverse();

  async function deletePrice(price: LoggedPrice): Promise<void> {
    const undo = await deleteLoggedPrice(stores, price);
    showToast(stores, { message: t('own.priceDeleted'), undo });
  }

  async function deleteProduct(): Promise<void> {
    const undo = await deleteOwnProduct(stores, product.id);
    navigation.goBack();
    showToast(stores, { message: t('own.deleted'), undo });
  }

  const showMore = {
    label: t('own.showMore'),
    onPress: () => setRowCount(rowCount + PAGE_ROW_COUNT),
  };
  return (
    <Section title={t('own.log')} action={prices.length > rowCount ? showMore : undefined}>
      <RowGroup>
        {prices.slice(0, rowCount).map((price) => (
          <Row
            key={price.id}
            title={format.date(price.date)}
            trailing={<Amount amount={price.price} currency={product.currency} />}
            control={
              prices.length > 1 && (
                <IconButton
                  icon={Trash2}
                  label={t('own.deletePrice', { date: format.date(price.date) })}
                  variant="plain"
                  color="textSecondary"
                  onPress={() => void run(() => deletePrice(price))}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <Button
        label={t('common:actions.edit')}
        variant="secondary"
        onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
      />
      <Button
        label={t('own.delete')}
        variant="destructive"
        onPress={() => void run(deleteProduct)}
      />
    </Section>
  );
}
