import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { findRequiredExtraPayment, getPlanMonth } from '@/domain/payoff/payoffChoice';
import type { NamedDebt } from '@/domain/payoff/payoffDebts';
import type { PayoffMethod, PayoffPlan } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

interface PlanResultProps {
  debts: readonly NamedDebt[];
  plans: Record<PayoffMethod, PayoffPlan<NamedDebt>>;
  method: PayoffMethod;
  excludedCount: number;
}

function EndlessResult({ debts, method }: PlanResultProps): ReactElement {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const strategy = method === 'minimums' ? 'avalanche' : method;
  const required = useMemo(() => findRequiredExtraPayment(debts, strategy), [debts, strategy]);
  return (
    <Card tint="negative">
      <Text variant="figure">{t('never.title')}</Text>
      <Text variant="subtitle" color="textSecondary">
        {t('never.message')}
      </Text>
      <Text variant="subtitle" weight="medium">
        {t(required > 0 ? 'never.extra' : 'never.rollover', {
          amount: format.amount(required, currency, { hidesCents: true }),
          method: t(`methods.${strategy}.name`),
        })}
      </Text>
    </Card>
  );
}

export function PlanResult(props: PlanResultProps): ReactElement {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const today = useToday();
  const currency = useSetting('homeCurrency');
  const { plans, method, excludedCount } = props;
  const { monthCount, totalInterest } = plans[method];
  if (monthCount === null) return <EndlessResult {...props} />;

  const baseline = plans.minimums;
  const savedMonthCount = (baseline.monthCount ?? monthCount) - monthCount;
  const savedInterest = baseline.totalInterest - totalInterest;
  const duration = [
    t('months', { count: monthCount }),
    savedMonthCount > 0 && t('sooner', { duration: t('months', { count: savedMonthCount }) }),
  ];
  return (
    <Card tint="positive">
      <VStack gap="none">
        <HStack justify="space-between" wraps>
          <Text variant="subtitle" color="textSecondary">
            {t('debtFree')}
          </Text>
          {excludedCount > 0 && (
            <Badge label={t('excluded.badge', { number: excludedCount })} color="warning" />
          )}
        </HStack>
        <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
          {format.shortMonthYear(getPlanMonth(today, monthCount))}
        </Text>
        <Text variant="subtitle" color="textSecondary">
          {joinLabels(duration)}
        </Text>
      </VStack>
      <StatRow>
        <Stat label={t('totalInterest')}>
          <Amount amount={totalInterest} currency={currency} />
        </Stat>
        {baseline.monthCount === null ? (
          <Stat label={t('methods.minimums.name')} align="flex-end">
            {t('never.short')}
          </Stat>
        ) : (
          <Stat label={t('interestSaved')} align="flex-end">
            <Amount
              amount={savedInterest}
              currency={currency}
              color={savedInterest > 0 ? 'positive' : 'text'}
            />
          </Stat>
        )}
      </StatRow>
    </Card>
  );
}
