import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ReadOnlyBanner } from '@/components/notices/ItemNotices';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import type { RootScreenProps } from '@/constants/routes';
import { sumDays } from '@/domain/calendar/periodSummary';
import type { CardRecord } from '@/domain/cards/card';
import { useCardLimitUsage } from '@/hooks/useCardSummaries';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { DueDayConfirmSheet } from './DueDayConfirmSheet';
import { DueDayPreview } from './DueDayPreview';
import { DueDayStepper } from './DueDayStepper';
import { DueDayVerdict } from './DueDayVerdict';
import { useDueDayComparison } from './useDueDayComparison';

interface DueDayPlannerProps {
  records: readonly CardRecord[];
  record: CardRecord;
  onChangeCard: (cardId: string) => void;
}

function DueDayPlanner({ records, record, onChangeCard }: DueDayPlannerProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const { card } = record;
  const cards = records.map((otherRecord) => otherRecord.card);
  const isReadOnly = useCardLimitUsage().readOnlyIds.has(card.id);
  const [chosenDueDay, setChosenDueDay] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const comparison = useDueDayComparison(record, chosenDueDay);
  const { options, before, after } = comparison;
  const { dueDay } = after;

  function changeCard(cardId: string): void {
    setChosenDueDay(null);
    onChangeCard(cardId);
  }

  return (
    <StackScreen
      title={t('ease.title')}
      footer={
        <Button
          label={t('ease.apply')}
          isDisabled={isReadOnly || dueDay === card.dueDay}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {isReadOnly && <ReadOnlyBanner />}
      <RowGroup>
        <SelectRow
          title={t('ease.card')}
          options={cards.map(({ id, name, dueDay: day }) => ({
            value: id,
            label: name,
            subtitle: t('ease.before', { day }),
          }))}
          value={card.id}
          onChange={changeCard}
        />
        <DueDayStepper dueDay={dueDay} options={options} onChange={setChosenDueDay} />
      </RowGroup>
      <DueDayVerdict comparison={comparison} onUseSuggestion={() => setChosenDueDay(null)} />
      <Card>
        <DueDayPreview
          title={t('ease.before', { day: card.dueDay })}
          cardId={card.id}
          days={before.days}
          cardWeekTotal={before.cardWeekTotal}
        />
      </Card>
      {dueDay !== card.dueDay && (
        <Card style={{ borderColor: colors.accent }}>
          <DueDayPreview
            title={t('ease.after', { day: dueDay })}
            cardId={card.id}
            days={after.days}
            cardWeekTotal={after.cardWeekTotal}
          />
        </Card>
      )}
      <MissingRateBanner currencies={sumDays(after.days).missingCurrencies} />
      <Footnote>{t('ease.note')}</Footnote>
      {isConfirming && (
        <DueDayConfirmSheet card={card} dueDay={dueDay} onClose={() => setIsConfirming(false)} />
      )}
    </StackScreen>
  );
}

export function EaseWeekScreen({ route }: RootScreenProps<'EaseWeek'>): ReactElement {
  const records = useStore(useStores().cards, (state) => state.records);
  const [cardId, setCardId] = useState(route.params?.cardId ?? records[0]?.card.id);
  const record = records.find(({ card }) => card.id === cardId);
  if (!record) return <NotFoundScreen />;
  return <DueDayPlanner records={records} record={record} onChangeCard={setCardId} />;
}
