import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { MonthSwitcher } from '@/components/ui/MonthSwitcher';
import { Stat, StatRow } from '@/components/ui/Stat';
import { SPACING } from '@/constants/theme';
import type { TransactionFilter } from '@/database/repositories/transactions';
import type { YearMonth } from '@/domain/dates';
import { getCashFlow } from '@/domain/ledger/totals';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useFormat, useRates } from '@/hooks/useStores';
import { createMonthlyTotalsQuery } from '@/stores/ledger/ledgerQueries';

/** With larger totals, the three figures fit on one line of a narrow phone only without cents. */
const MAX_EXACT_TOTAL = 9_999_99;

interface MonthCardProps {
  month: YearMonth;
  filter: TransactionFilter;
  onChangeMonth: (month: YearMonth) => void;
}

export function MonthCard({ month, filter, onChangeMonth }: MonthCardProps): ReactElement {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  const rates = useRates();
  const totals = useLiveQuery(useMemo(() => createMonthlyTotalsQuery(filter), [filter]));
  const { income, expense, savingsRate, missingCurrencies } = getCashFlow(totals ?? [], rates);
  const currency = rates.homeCurrency;
  const hidesCents = Math.max(income, expense) > MAX_EXACT_TOTAL;

  return (
    <>
      <Card style={styles.card}>
        <MonthSwitcher month={month} onChange={onChangeMonth} />
        <View style={[styles.stats, !totals && styles.loading]}>
          <StatRow>
            <Stat label={t('month.income')}>
              <Amount
                amount={income}
                currency={currency}
                hidesCents={hidesCents}
                color={income > 0 ? 'positive' : 'text'}
              />
            </Stat>
            <Stat label={t('month.spent')} align="center">
              <Amount amount={expense} currency={currency} hidesCents={hidesCents} />
            </Stat>
            <Stat label={t('month.saved')} align="flex-end">
              {savingsRate === null ? '—' : format.percent(savingsRate)}
            </Stat>
          </StatRow>
        </View>
      </Card>
      <MissingRateBanner currencies={missingCurrencies} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.xs, paddingBottom: SPACING.lg },
  stats: { paddingHorizontal: 14 },
  loading: { opacity: 0 },
});
