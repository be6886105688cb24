import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { parseAmountInput } from '@/domain/amountInput';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import { roundAmount } from '@/domain/money';
import { getMonthlyCost, getYearlyCost } from '@/domain/subscriptions/subscription';
import type {
  SubscriptionFormOutput,
  SubscriptionFormValues,
} from '@/domain/subscriptions/subscriptionForm';
import { useFormat, useSetting } from '@/hooks/useStores';

interface SubscriptionPreviewProps {
  control: Control<SubscriptionFormValues, unknown, SubscriptionFormOutput>;
}

export function SubscriptionPreview({ control }: SubscriptionPreviewProps): ReactElement | null {
  const { t } = useTranslation('subscriptions');
  const format = useFormat();
  const region = useSetting('region');
  const [amountText, currency, cycle, nominalDate, shiftsToBusinessDay] = useWatch({
    control,
    name: ['amount', 'currency', 'cycle', 'nextChargeDate', 'shiftsToBusinessDay'],
  });
  const amount = parseAmountInput(amountText, region);
  if (!amount) return null;

  const price = { amount, currency, cycle };
  const date = nominalDate && shiftDueDate(nominalDate, region, shiftsToBusinessDay).date;
  return (
    <Banner
      icon={CalendarCheck}
      color="accent"
      title={date ? t('form.previewDate', { date: format.shortWeekdayDate(date) }) : undefined}
      message={t('form.preview', {
        monthly: format.amount(roundAmount(getMonthlyCost(price).amount), currency),
        yearly: format.amount(getYearlyCost(price).amount, currency),
      })}
    />
  );
}
