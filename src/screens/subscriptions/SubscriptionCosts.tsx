import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Stat, StatRow } from '@/components/ui/Stat';
import { roundAmount } from '@/domain/money';
import {
  getMonthlyCost,
  getYearlyCost,
  type Subscription,
} from '@/domain/subscriptions/subscription';

interface SubscriptionCostsProps {
  price: Pick<Subscription, 'amount' | 'currency' | 'cycle'>;
}

/** What the price comes to in the periods other than its own cycle. */
export function SubscriptionCosts({ price }: SubscriptionCostsProps): ReactElement {
  const { t } = useTranslation('debts');
  return (
    <StatRow>
      {price.cycle !== 'monthly' && (
        <Stat label={t('totals.monthly')}>
          <Amount amount={roundAmount(getMonthlyCost(price).amount)} currency={price.currency} />
        </Stat>
      )}
      {price.cycle !== 'yearly' && (
        <Stat
          label={t('totals.yearly')}
          align={price.cycle === 'monthly' ? 'flex-start' : 'flex-end'}
        >
          <Amount {...getYearlyCost(price)} />
        </Stat>
      )}
    </StatRow>
  );
}
