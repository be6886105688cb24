import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailHero } from '@/components/debts/DetailHero';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { parseAmountInput } from '@/domain/amountInput';
import type {
  SubscriptionFormOutput,
  SubscriptionFormValues,
} from '@/domain/subscriptions/subscriptionForm';
import { useSetting } from '@/hooks/useStores';
import { SubscriptionCosts } from './SubscriptionCosts';

interface SubscriptionPreviewProps {
  control: Control<SubscriptionFormValues, unknown, SubscriptionFormOutput>;
}

/** The price as it is typed, with what it comes to in a month and in a year. */
export function SubscriptionPreview({ control }: SubscriptionPreviewProps): ReactElement {
  const { t } = useTranslation('subscriptions');
  const [amountText, currency, cycle] = useWatch({
    control,
    name: ['amount', 'currency', 'cycle'],
  });
  const amount = parseAmountInput(amountText, useSetting('region')) ?? 0;
  return (
    <DetailHero
      tint={KIND_APPEARANCES.subscription.iconColor}
      label={t(`cycles.${cycle}`)}
      figure={<Amount amount={amount} currency={currency} variant="hero" />}
    >
      <SubscriptionCosts price={{ amount, currency, cycle }} />
    </DetailHero>
  );
}
