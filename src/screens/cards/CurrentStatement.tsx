import FileSearch from 'lucide-react-native/icons/file-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useFormat } from '@/hooks/useStores';
import { CardStatusControl } from './CardStatusControl';
import { StatementSheet } from './StatementSheet';

export function CurrentStatement({ summary }: { summary: CardSummary }): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const [isReviewing, setIsReviewing] = useState(false);
  const { currency } = summary.card;
  const { statement, status, paidAmount, remainingAmount, minimum, dueDate } = summary.currentCycle;
  const title = statement
    ? t('statement.closedOn', { date: format.monthDay(statement.closingDate) })
    : t('statement.firstCycle');
  const isPaid = status === 'paid';

  return (
    <Section title={title}>
      <Card>
        <StatRow>
          <Stat label={t(isPaid ? 'statement.paid' : 'statement.left')}>
            <Amount amount={isPaid ? paidAmount : remainingAmount} currency={currency} />
          </Stat>
          <Stat label={t('minimum')}>
            <Amount amount={minimum} currency={currency} />
          </Stat>
          <Stat label={t('statement.due')}>{format.monthDay(dueDate.date)}</Stat>
        </StatRow>
        <CardStatusControl summary={summary} />
      </Card>
      {statement && !statement.isConfirmed && !isPaid && (
        <Banner
          icon={FileSearch}
          title={t('statement.checkTitle')}
          message={t('statement.checkMessage', {
            amount: format.amount(statement.balance, currency),
          })}
          action={{ label: t('statement.review'), onPress: () => setIsReviewing(true) }}
        />
      )}
      {statement && isReviewing && (
        <StatementSheet
          summary={summary}
          statement={statement}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Section>
  );
}
