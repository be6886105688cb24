import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { AmountField, TextField } from '@/components/form/TextField';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { useReminderDefaults } from '@/components/reminders/useReminderDefaults';
import { NotFoundScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import type { RootScreenProps } from '@/constants/routes';
import type { IsoDate } from '@/domain/dates';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import { SUBSCRIPTION_CYCLES, type Subscription } from '@/domain/subscriptions/subscription';
import { createSubscriptionSchema } from '@/domain/subscriptions/subscriptionForm';
import { getNextCharge } from '@/domain/subscriptions/subscriptionSchedule';
import { useFormId } from '@/hooks/useFormId';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useFormat, useSetting, useStores, useToday } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { SubscriptionPreview } from './SubscriptionPreview';
import { useSubscription } from './useSubscription';

export function SubscriptionFormScreen({
  route,
}: RootScreenProps<'SubscriptionForm'>): ReactElement {
  const subscriptionId = route.params?.subscriptionId;
  const saved = useSubscription(subscriptionId);
  if (subscriptionId !== undefined && !saved) return <NotFoundScreen />;
  return <SubscriptionForm key={subscriptionId} saved={saved} />;
}

function SubscriptionForm({ saved }: { saved: Subscription | undefined }): ReactElement {
  const { t } = useTranslation(['subscriptions', 'calendar', 'common', 'debts']);
  const stores = useStores();
  const format = useFormat();
  const describeDay = useRelativeDay();
  const today = useToday();
  const region = useSetting('region');
  const homeCurrency = useSetting('homeCurrency');
  const id = useFormId(saved?.id);
  const isDemo = saved?.isDemo ?? false;
  const target = { targetType: 'subscription', targetId: id, isDemo } as const;
  const cardOptions = useStore(stores.cards)
    .records.filter(({ card }) => card.isDemo === isDemo)
    .map(({ card }) => ({ value: card.id, label: card.name }));
  const nextChargeDate = saved ? getNextCharge(saved, today, region).nominalDate : null;

  const form = useZodForm(createSubscriptionSchema(region), {
    name: saved?.name ?? '',
    amount: saved ? format.amountInput(saved.amount) : '',
    currency: saved?.currency ?? homeCurrency,
    cycle: saved?.cycle ?? 'monthly',
    nextChargeDate,
    hasTrial: saved?.hasTrial === true && saved.startDate === nextChargeDate,
    shiftsToBusinessDay: saved?.shiftsToBusinessDay ?? false,
    billedToCardId: saved?.billedToCardId ?? null,
    reminder: useReminderDefaults(target),
  });
  const { control } = form;
  const [currency, hasTrial, billedToCardId, chargeDate, shiftsToBusinessDay] = useWatch({
    control,
    name: ['currency', 'hasTrial', 'billedToCardId', 'nextChargeDate', 'shiftsToBusinessDay'],
  });

  function describeChargeDate(nominalDate: IsoDate): string {
    const { date } = shiftDueDate(nominalDate, region, shiftsToBusinessDay);
    if (date === nominalDate) return describeDay(date);
    return t('calendar:day.movedTo', { date: format.shortWeekdayDate(date) });
  }

  return (
    <FormScreen
      title={t(saved ? 'form.editTitle' : 'form.newTitle')}
      form={form}
      onSubmit={({ reminder, ...input }) => saveSubscription(stores, { ...input, id }, reminder)}
    >
      {isDemo && <DemoItemBanner />}
      <SubscriptionPreview control={control} />
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label={t('common:fields.name')}
          placeholder={t('form.placeholder')}
        />
        <AmountField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
          currency={currency}
        />
        <CurrencyField control={control} name="currency" />
      </RowGroup>
      <RowGroup>
        <SelectField
          control={control}
          name="cycle"
          label={t('cycle')}
          options={SUBSCRIPTION_CYCLES.map((value) => ({ value, label: t(`cycles.${value}`) }))}
        />
        <DateField
          control={control}
          name="nextChargeDate"
          label={t(hasTrial ? 'trialEnds' : 'nextCharge')}
          hint={chargeDate ? describeChargeDate(chargeDate) : undefined}
          minDate={today}
        />
        <SwitchField
          control={control}
          name="hasTrial"
          label={t('form.trial')}
          hint={hasTrial ? t('form.trialHint') : undefined}
        />
      </RowGroup>
      <RowGroup>
        {cardOptions.length > 0 && (
          <SelectField
            control={control}
            name="billedToCardId"
            label={t('billedTo')}
            hint={billedToCardId ? t('billedToHint') : undefined}
            options={[{ value: null, label: t('noCard') }, ...cardOptions]}
          />
        )}
        <SwitchField
          control={control}
          name="shiftsToBusinessDay"
          label={t('debts:shift.label')}
          hint={t('debts:shift.hint')}
        />
      </RowGroup>
      <ReminderFields form={form} target={target} />
    </FormScreen>
  );
}
