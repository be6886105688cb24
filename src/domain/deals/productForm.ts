import { CURRENCIES, PRODUCT_CATEGORIES, type MinorUnits, type Region } from '@duemap/contracts';
import { z } from 'zod';
import { allowBlank, createPositiveAmountField, nameField } from '@/domain/fieldSchemas';
import { httpsUrlSchema } from './product';

const urlField = z
  .string()
  .trim()
  .refine((url) => httpsUrlSchema.safeParse(url).success, 'deals:form.invalidUrl');

const productDetailsSchema = z.object({
  title: nameField,
  merchant: allowBlank(nameField),
  category: z.enum(PRODUCT_CATEGORIES),
  currency: z.enum(CURRENCIES),
  url: allowBlank(urlField),
});

type ProductFormValues = z.input<typeof productDetailsSchema> & { price: string };
type ProductFormResult = z.output<typeof productDetailsSchema> & { price: MinorUnits | null };

/** Only a new product has a price field; later prices are logged from its detail screen. */
export function createProductFormSchema(
  region: Region,
  isNew: boolean,
): z.ZodType<ProductFormResult, ProductFormValues> {
  const priceField = createPositiveAmountField(region);
  return productDetailsSchema.extend({ price: isNew ? priceField : allowBlank(priceField) });
}
