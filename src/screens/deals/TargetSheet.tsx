import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField } from '@/components/form/TextField';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { HStack } from '@/components/ui/Stack';
import { parseAmountInput } from '@/domain/amountInput';
import type { Product } from '@/domain/deals/product';
import { isTargetMet } from '@/domain/deals/watch';
import { createPositiveAmountField } from '@/domain/fieldSchemas';
import type { MinorUnits } from '@/domain/money';
import { getTargetReach, suggestTargets } from '@/domain/prices/priceTargets';
import { useAction } from '@/hooks/useAction';
import { useFormat, useSetting, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { updateWatch } from '@/stores/deals/watchActions';
import { requestNotificationPermission } from '@/stores/reminders/notificationPermission';
import { showToast } from '@/stores/toasts/toastStore';
import { formatLowName } from './productLabels';

interface TargetSheetProps {
  product: Product;
  targetPrice: MinorUnits | null;
  onClose: () => void;
}

export function TargetSheet({ product, targetPrice, onClose }: TargetSheetProps): ReactElement {
  const { currency, timeline } = product;
  const { t } = useTranslation('deals');
  const stores = useStores();
  const format = useFormat();
  const region = useSetting('region');
  const { run } = useAction();
  const form = useZodForm(z.object({ price: createPositiveAmountField(region) }), {
    price: targetPrice === null ? '' : format.amountInput(targetPrice),
  });
  const typedPrice = parseAmountInput(useWatch({ control: form.control, name: 'price' }), region);
  const currentPrice = format.amount(product.price, currency);

  function describeReach(price: MinorUnits): string {
    if (isTargetMet(product, price)) return t('target.alreadyMet', { price: currentPrice });
    const { reachedDayCount, lastReachedDate } = getTargetReach(timeline, price);
    return lastReachedDate === null
      ? t('target.neverReached')
      : t('target.reached', { count: reachedDayCount, date: format.monthDay(lastReachedDate) });
  }

  async function saveTarget({ price }: { price: MinorUnits }): Promise<void> {
    await updateWatch(stores, product, { targetPrice: price });
    onClose();
    const message = isTargetMet(product, price) ? describeReach(price) : t('target.saved');
    showToast(stores, { message });
    if (!product.isDemo) await requestNotificationPermission(stores, 'prices');
  }

  async function removeTarget(): Promise<void> {
    const undo = await updateWatch(stores, product, { targetPrice: null });
    onClose();
    showToast(stores, { message: t('target.removed'), undo });
  }

  return (
    <FormSheet title={t('target.title')} form={form} onSubmit={saveTarget} onClose={onClose}>
      <RowGroup>
        <AmountField
          control={form.control}
          name="price"
          label={t('target.field')}
          currency={currency}
          hint={
            typedPrice
              ? describeReach(typedPrice)
              : t('target.currentPrice', { price: currentPrice })
          }
        />
      </RowGroup>
      <RowGroup>
        {suggestTargets(timeline).map(({ price, ...basis }) => (
          <Row
            key={price}
            role="radio"
            aria-checked={price === typedPrice}
            title={
              'windowDays' in basis
                ? formatLowName(t, basis.windowDays)
                : t('target.drop', { percent: format.percent(basis.dropRatio) })
            }
            subtitle={describeReach(price)}
            trailing={
              <HStack>
                <Amount amount={price} currency={currency} />
                <SelectionMark isSelected={price === typedPrice} />
              </HStack>
            }
            onPress={() =>
              form.setValue('price', format.amountInput(price), { shouldValidate: true })
            }
          />
        ))}
      </RowGroup>
      {targetPrice !== null && (
        <Button
          label={t('target.remove')}
          variant="secondary"
          onPress={() => void run(removeTarget)}
        />
      )}
    </FormSheet>
  );
}
