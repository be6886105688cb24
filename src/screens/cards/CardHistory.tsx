import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/notices/StatusBadge';
import { HistorySection } from '@/components/payments/HistorySection';
import { PaymentLog } from '@/components/payments/PaymentLog';
import { EditPaymentSheet } from '@/components/payments/PaymentSheet';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import type { Statement } from '@/domain/cards/card';
import type { CardCycle } from '@/domain/cards/cardCycles';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useFormat, useStores } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { deleteCardPayment, updateCardPayment } from '@/stores/cards/cardPaymentActions';
import { StatementSheet } from './StatementSheet';

export function CardPaymentLog({ summary }: { summary: CardSummary }): ReactElement {
  const { t } = useTranslation('cards');
  const stores = useStores();
  const [paymentId, setPaymentId] = useState<string | null>(null);
  const { id: cardId, currency } = summary.card;
  return (
    <>
      <PaymentLog
        payments={summary.payments}
        currency={currency}
        getTitle={({ kind }) => t(`payments.kinds.${kind}`)}
        onSelect={({ id }) => setPaymentId(id)}
      />
      {paymentId !== null && (
        <EditPaymentSheet
          paymentId={paymentId}
          currency={currency}
          onSave={(values) => updateCardPayment(stores, { ...values, paymentId })}
          onDelete={() => deleteCardPayment(stores, { cardId, paymentId })}
          onClose={() => setPaymentId(null)}
        />
      )}
    </>
  );
}

export function StatementHistory({ summary }: { summary: CardSummary }): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const [openStatement, setOpenStatement] = useState<Statement | null>(null);
  const issuedCycles = summary.cycles.flatMap(({ statement, ...cycle }) =>
    statement ? [{ ...cycle, statement }] : [],
  );

  function renderCycle({
    statement,
    status,
    dueDate,
  }: CardCycle & { statement: Statement }): ReactElement {
    const dueText = t('tile.due', { date: format.monthDay(dueDate.date) });
    return (
      <Row
        key={statement.cycleKey}
        title={format.date(statement.closingDate)}
        subtitle={joinLabels([dueText, !statement.isConfirmed && t('statement.unconfirmed')])}
        trailing={
          <>
            <Amount amount={statement.balance} currency={summary.card.currency} />
            <StatusBadge status={status} />
          </>
        }
        onPress={() => setOpenStatement(statement)}
      />
    );
  }

  return (
    <>
      <HistorySection
        title={t('statement.history')}
        emptyMessage={t('statement.historyEmpty', {
          date: format.monthDay(summary.openCycle.closingDate),
        })}
        items={issuedCycles}
        renderItem={renderCycle}
      />
      {openStatement && (
        <StatementSheet
          summary={summary}
          statement={openStatement}
          onClose={() => setOpenStatement(null)}
        />
      )}
    </>
  );
}
