import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getYear } from '@/domain/dates';
import { sumBy } from '@/domain/money';
import { getPlanMonth } from '@/domain/payoff/payoffChoice';
import type { NamedDebt } from '@/domain/payoff/payoffDebts';
import type { PayoffMonth, PayoffPlan } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { capitalize } from '@/i18n/dateFormatter';
import { joinNames } from '@/i18n/joinLabels';
import { MonthSheet } from './MonthSheet';

/** One year of the plan at a time. A month opens its payment to each debt. */
export const MonthlyPayments = memo(function MonthlyPayments({
  plan,
}: {
  plan: PayoffPlan<NamedDebt>;
}): ReactElement {
  const { t } = useTranslation(['payoff', 'common', 'loans']);
  const format = useFormat();
  const today = useToday();
  const currency = useSetting('homeCurrency');
  const firstYear = getYear(getPlanMonth(today, 1));
  const lastYear = getYear(getPlanMonth(today, plan.months.length));
  const [selectedYear, setSelectedYear] = useState(firstYear);
  const [openMonthNumber, setOpenMonthNumber] = useState<number | null>(null);
  const year = Math.min(selectedYear, lastYear);

  function renderMonth({ payments, balance }: PayoffMonth, index: number): ReactElement | null {
    const monthNumber = index + 1;
    const yearMonth = getPlanMonth(today, monthNumber);
    if (getYear(yearMonth) !== year) return null;
    const names = plan.debts.flatMap(({ debt, monthCount }) =>
      monthCount === monthNumber ? debt.name : [],
    );
    return (
      <Row
        key={yearMonth}
        title={capitalize(format.month(yearMonth))}
        subtitle={names.length > 0 ? t('monthly.ends', { names: joinNames(names) }) : undefined}
        subtitleColor="positive"
        trailing={
          <>
            <Amount amount={sumBy(payments, (payment) => payment)} currency={currency} />
            <Text variant="caption" color="textSecondary">
              {t('loans:schedule.left', {
                amount: format.amount(balance, currency, { hidesCents: true }),
              })}
            </Text>
          </>
        }
        showsChevron
        onPress={() => setOpenMonthNumber(monthNumber)}
      />
    );
  }

  const yearSwitcher = (
    <HStack gap="none">
      <IconButton
        icon={ChevronLeft}
        label={t('common:actions.previousYear')}
        variant="plain"
        isDirectional
        isDisabled={year <= firstYear}
        onPress={() => setSelectedYear(year - 1)}
      />
      <Text weight="medium">{year}</Text>
      <IconButton
        icon={ChevronRight}
        label={t('common:actions.nextYear')}
        variant="plain"
        isDirectional
        isDisabled={year >= lastYear}
        onPress={() => setSelectedYear(year + 1)}
      />
    </HStack>
  );
  return (
    <Section title={t('monthly.title')} trailing={yearSwitcher}>
      <CollapsibleRows rows={plan.months.map(renderMonth).filter((row) => row !== null)} />
      {openMonthNumber !== null && (
        <MonthSheet
          plan={plan}
          monthNumber={openMonthNumber}
          onClose={() => setOpenMonthNumber(null)}
        />
      )}
    </Section>
  );
});
