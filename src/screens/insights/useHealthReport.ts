import { useMemo } from 'react';
import { useStore } from 'zustand';
import { summarizeCards } from '@/domain/cards/cardSummary';
import { sumCards } from '@/domain/cards/cardTotals';
import { getYearMonth } from '@/domain/dates';
import { buildHealthReport, type HealthReport } from '@/domain/insights/healthReport';
import { listPaymentOutcomes } from '@/domain/insights/paymentOutcomes';
import { summarizeLoans } from '@/domain/loans/loanSummary';
import { useRates, useSetting, useStores, useToday } from '@/hooks/useStores';
import { useCashFlows } from './useCashFlows';

/** Returns `undefined` until the month's totals have loaded. */
export function useHealthReport(): HealthReport | undefined {
  const stores = useStores();
  const cardsState = useStore(stores.cards);
  const loansState = useStore(stores.loans);
  const today = useToday();
  const region = useSetting('region');
  const formerRegions = useSetting('formerRegions');
  const rates = useRates();
  const cashFlow = useCashFlows(getYearMonth(today), 1)?.[0];

  return useMemo(() => {
    if (!cashFlow) return undefined;
    const context = { today, region };
    const cards = summarizeCards(cardsState, context);
    const debts = [...cards, ...summarizeLoans(loansState, context)];
    return buildHealthReport({
      cardTotals: sumCards(cards, rates),
      outcomes: listPaymentOutcomes(cardsState, loansState, { ...context, formerRegions }),
      cashFlow,
      overdueCount:
        debts.length > 0 ? debts.filter(({ status }) => status === 'overdue').length : null,
    });
  }, [cardsState, loansState, today, region, formerRegions, rates, cashFlow]);
}
