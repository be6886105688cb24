import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import type { Currency } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat } from '@/hooks/useStores';
import { HistorySection } from './HistorySection';

interface PaymentLogProps {
  /** Oldest first. */
  payments: readonly Payment[];
  currency: Currency;
  getTitle: (payment: Payment) => string;
  onSelect: (payment: Payment) => void;
}

export function PaymentLog({
  payments,
  currency,
  getTitle,
  onSelect,
}: PaymentLogProps): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const isNarrow = useIsNarrow();

  function renderPayment(payment: Payment): ReactElement {
    const date = format.date(payment.date);
    const icon = payment.isAutomatic ? RefreshCw : Check;
    return (
      <Row
        key={payment.id}
        icon={isNarrow ? undefined : icon}
        iconColor="positive"
        title={getTitle(payment)}
        subtitle={payment.isAutomatic ? t('payments.automatic', { date }) : date}
        trailing={<Amount amount={payment.amount} currency={currency} />}
        onPress={() => onSelect(payment)}
      />
    );
  }

  return (
    <HistorySection
      title={t('payments.title')}
      emptyMessage={t('payments.empty')}
      items={payments}
      renderItem={renderPayment}
    />
  );
}
