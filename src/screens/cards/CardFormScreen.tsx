import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { DemoItemBanner, ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { ReminderFields } from '@/components/reminders/ReminderFields';
import { NotFoundScreen } from '@/components/ui/HeaderScreens';
import type { RootScreenProps } from '@/constants/routes';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useCardLimitUsage, useCardSummary } from '@/hooks/useCardSummaries';
import { useFormId } from '@/hooks/useFormId';
import { useStores } from '@/hooks/useStores';
import { getCardReminderTarget, saveCard } from '@/stores/cards/cardActions';
import { CardDateFields } from './CardDateFields';
import { CardAmountFields, CardIdentityFields, CardPayingFields } from './CardFields';
import { CardPreview } from './CardPreview';
import { CashBackFields } from './CashBackFields';
import { useCardForm } from './useCardForm';

export function CardFormScreen({ route }: RootScreenProps<'CardForm'>): ReactElement {
  const cardId = route.params?.cardId;
  const summary = useCardSummary(cardId);
  if (cardId !== undefined && !summary) return <NotFoundScreen />;
  return <CardEditor key={cardId} summary={summary} />;
}

function CardEditor({ summary }: { summary: CardSummary | undefined }): ReactElement {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const id = useFormId(summary?.card.id);
  const isDemo = summary?.card.isDemo ?? false;
  const isReadOnly = useCardLimitUsage().readOnlyIds.has(id);
  const reminderTarget = getCardReminderTarget({ id, isDemo });
  const form = useCardForm(summary, reminderTarget);

  return (
    <FormScreen
      title={t(summary ? 'form.editTitle' : 'form.addTitle')}
      form={form}
      onSubmit={({ reminder, ...values }) => saveCard(stores, { ...values, id }, reminder)}
    >
      {isReadOnly && <ReadOnlyBanner />}
      {isDemo && <DemoItemBanner />}
      <CardPreview form={form} />
      <CardIdentityFields form={form} />
      <CardAmountFields form={form} cardId={id} hasPayments={Boolean(summary?.payments.length)} />
      <CardDateFields form={form} summary={summary} />
      <CardPayingFields form={form} isDemo={isDemo} />
      <ReminderFields form={form} target={reminderTarget} />
      <CashBackFields form={form} />
    </FormScreen>
  );
}
