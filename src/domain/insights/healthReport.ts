import { getTargetUtilizationPayment } from '@/domain/cards/cardBalance';
import type { CardTotals } from '@/domain/cards/cardTotals';
import type { CashFlow } from '@/domain/ledger/totals';
import { getUtilization, type MinorUnits } from '@/domain/money';
import type { PaymentOutcome } from '@/domain/payments';
import {
  calculateHealthScore,
  TARGET_SAVINGS_RATE,
  type HealthInput,
  type HealthScore,
} from './healthScore';

/** Amounts are in the home currency. */
interface HealthFacts {
  cardTotals: Pick<CardTotals, 'balance' | 'creditLimit'>;
  /** Of the last six months. */
  outcomes: readonly PaymentOutcome[];
  /** Of the current month. */
  cashFlow: Pick<CashFlow, 'income' | 'expense' | 'savingsRate'>;
  /** `null` when there is no card or loan. */
  overdueCount: number | null;
}

export type HealthAdvice =
  | { kind: 'lowerUtilization' | 'payOffCards' | 'saveMore'; amount: MinorUnits }
  | { kind: 'payOnTime' | 'clearOverdue'; count: number };

export interface HealthReport extends HealthScore {
  /** What would raise the score, and by how much. The largest gain comes first. */
  advice: (HealthAdvice & { gain: number })[];
}

export function buildHealthReport(facts: HealthFacts): HealthReport {
  const { outcomes, cashFlow, overdueCount } = facts;
  const { balance, creditLimit } = facts.cardTotals;
  const lateCount = outcomes.filter(({ isOnTime }) => !isOnTime).length;
  const input: HealthInput = {
    utilization: creditLimit > 0 ? getUtilization(balance, creditLimit) : null,
    onTimeRatio: outcomes.length > 0 ? 1 - lateCount / outcomes.length : null,
    savingsRate: cashFlow.savingsRate,
    overdueCount,
  };
  const health = calculateHealthScore(input);

  function getGain(factor: keyof HealthInput, value: number): number {
    if (input[factor] === null) return 0;
    return (calculateHealthScore({ ...input, [factor]: value }).score ?? 0) - (health.score ?? 0);
  }

  const targetPayment = getTargetUtilizationPayment(balance, creditLimit);
  const cardPayment = targetPayment > 0 ? targetPayment : balance;
  const savedAmount = cashFlow.income - cashFlow.expense;
  const advice: HealthReport['advice'] = [
    { kind: 'clearOverdue', count: overdueCount ?? 0, gain: getGain('overdueCount', 0) },
    {
      kind: targetPayment > 0 ? 'lowerUtilization' : 'payOffCards',
      amount: cardPayment,
      gain: getGain('utilization', getUtilization(balance - cardPayment, creditLimit)),
    },
    {
      kind: 'saveMore',
      amount: Math.ceil(cashFlow.income * TARGET_SAVINGS_RATE) - savedAmount,
      gain: getGain('savingsRate', TARGET_SAVINGS_RATE),
    },
    { kind: 'payOnTime', count: lateCount, gain: getGain('onTimeRatio', 1) },
  ];
  return {
    ...health,
    advice: advice.filter(({ gain }) => gain > 0).sort((left, right) => right.gain - left.gain),
  };
}
