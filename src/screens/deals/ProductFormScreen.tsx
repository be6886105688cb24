import { PRODUCT_CATEGORIES } from '@duemap/contracts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CurrencyField } from '@/components/form/CurrencyField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { AmountField, TextField } from '@/components/form/TextField';
import { NotFoundScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { RootScreenProps } from '@/constants/routes';
import { createProductFormSchema } from '@/domain/deals/productForm';
import type { OwnProduct } from '@/domain/deals/product';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormId } from '@/hooks/useFormId';
import { useSetting, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { addOwnProduct, updateOwnProduct } from '@/stores/deals/ownProductActions';
import { CATEGORY_APPEARANCES } from './dealAppearance';

export function ProductFormScreen({ route }: RootScreenProps<'ProductForm'>): ReactElement {
  const productId = route.params?.productId;
  const product = useStore(useStores().deals.own, ({ products }) =>
    products.find(({ id }) => id === productId),
  );
  return productId !== undefined && !product ? (
    <NotFoundScreen />
  ) : (
    <ProductForm product={product} />
  );
}

function ProductForm({ product }: { product: OwnProduct | undefined }): ReactElement {
  const { t } = useTranslation(['deals', 'common']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const homeCurrency = useSetting('homeCurrency');
  const id = useFormId(product?.id);
  const form = useZodForm(createProductFormSchema(useSetting('region'), !product), {
    title: product?.title ?? '',
    price: '',
    currency: product?.currency ?? homeCurrency,
    merchant: product?.merchant ?? '',
    category: product?.category ?? 'other',
    url: product?.url ?? '',
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const categoryOptions = PRODUCT_CATEGORIES.map((value) => {
    const { icon, color } = CATEGORY_APPEARANCES[value];
    return { value, label: t(`categories.${value}`), icon, iconColor: color };
  });

  return (
    <FormScreen
      title={t(product ? 'form.editTitle' : 'own.add')}
      form={form}
      onSubmit={({ price, ...details }) =>
        price === null
          ? updateOwnProduct(stores, { ...details, id })
          : addOwnProduct(stores, { ...details, id, price })
      }
      onSubmitted={
        product ? undefined : () => navigation.replace('ProductDetail', { productId: id })
      }
    >
      <RowGroup>
        <TextField
          control={control}
          name="title"
          label={t('common:fields.name')}
          placeholder={t('form.namePlaceholder')}
        />
        {!product && (
          <AmountField control={control} name="price" label={t('form.price')} currency={currency} />
        )}
        <CurrencyField control={control} name="currency" isDisabled={product !== undefined} />
      </RowGroup>
      <RowGroup>
        <TextField control={control} name="merchant" label={t('form.merchant')} isOptional />
        <SelectField
          control={control}
          name="category"
          label={t('form.category')}
          options={categoryOptions}
        />
        <TextField
          control={control}
          name="url"
          label={t('form.url')}
          isOptional
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </RowGroup>
      <Footnote>{t('form.note')}</Footnote>
    </FormScreen>
  );
}
