import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { DebtSegment } from '@/constants/routes/loans';
import type { TextVariant } from '@/constants/theme';
import { sumCards } from '@/domain/cards/cardTotals';
import type { HomeTotal } from '@/domain/exchangeRates';
import type { LoanKind } from '@/domain/loans/loan';
import { sumLoanTotals } from '@/domain/loans/loanTotals';
import { sumBy } from '@/domain/money';
import { getRewardStatus, type RewardStatus } from '@/domain/rewards/reward';
import { sumSubscriptionCosts } from '@/domain/subscriptions/subscription';
import { useCardSummaries } from '@/hooks/useCardSummaries';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';
import { usePointsFormat } from '@/hooks/usePointsFormat';
import { useRates, useSetting, useStores, useToday } from '@/hooks/useStores';

interface LabeledTotal extends HomeTotal {
  label: string;
}

function useTotalVariant(): TextVariant {
  return useIsNarrow() ? 'title' : 'large';
}

/** Two totals in the home currency, and the warning for the amounts that they leave out. */
function AmountTotals({ totals }: { totals: [LabeledTotal, LabeledTotal] }): ReactElement {
  const currency = useSetting('homeCurrency');
  const variant = useTotalVariant();
  return (
    <>
      <Card>
        <HStack gap="md" align="flex-start" justify="space-between">
          {totals.map(({ label, total }, index) => (
            <View key={index} style={styles.total}>
              <Stat label={label} align={index === 0 ? 'flex-start' : 'flex-end'}>
                <Amount amount={total} currency={currency} variant={variant} />
              </Stat>
            </View>
          ))}
        </HStack>
      </Card>
      <MissingRateBanner currencies={totals.flatMap((entry) => entry.missingCurrencies)} />
    </>
  );
}

function CardTotals(): ReactElement {
  const { t } = useTranslation('cards');
  const { balance, availableCredit, missingCurrencies } = sumCards(useCardSummaries(), useRates());
  return (
    <AmountTotals
      totals={[
        { label: t('totalBalance'), total: balance, missingCurrencies },
        { label: t('available'), total: availableCredit, missingCurrencies },
      ]}
    />
  );
}

function LoanTotals({ kind }: { kind: LoanKind }): ReactElement {
  const { t } = useTranslation('debts');
  const summaries = useLoanSummaries().filter(({ loan }) => loan.kind === kind);
  const { balance, availableCredit, monthlyPayment } = sumLoanTotals(summaries, useRates());
  return (
    <AmountTotals
      totals={[
        { ...balance, label: t('totals.owed') },
        kind === 'line'
          ? { ...availableCredit, label: t('totals.available') }
          : { ...monthlyPayment, label: t('totals.monthly') },
      ]}
    />
  );
}

function SubscriptionTotals(): ReactElement {
  const { t } = useTranslation('debts');
  const { subscriptions } = useStore(useStores().subscriptions);
  const { monthly, yearly } = sumSubscriptionCosts(subscriptions, useRates());
  return (
    <AmountTotals
      totals={[
        { ...monthly, label: t('totals.monthly') },
        { ...yearly, label: t('totals.yearly') },
      ]}
    />
  );
}

function RewardTotals(): ReactElement {
  const { t } = useTranslation('debts');
  const today = useToday();
  const formatPoints = usePointsFormat();
  const variant = useTotalVariant();
  const { rewards } = useStore(useStores().rewards);

  function sumPoints(status: RewardStatus): number {
    return sumBy(rewards, (reward) =>
      getRewardStatus(reward, today) === status ? reward.points : 0,
    );
  }

  const expiringPoints = sumPoints('expiring');
  return (
    <Card>
      <StatRow>
        <Stat label={t('totals.points')}>
          <Text variant={variant} weight="medium">
            {formatPoints(sumPoints('active') + expiringPoints)}
          </Text>
        </Stat>
        <Stat label={t('totals.expiring')} align="flex-end">
          <Text variant={variant} weight="medium" color={expiringPoints > 0 ? 'warning' : 'text'}>
            {formatPoints(expiringPoints)}
          </Text>
        </Stat>
      </StatRow>
    </Card>
  );
}

export function SegmentTotals({ segment }: { segment: DebtSegment }): ReactElement {
  if (segment === 'cards') return <CardTotals />;
  if (segment === 'subscriptions') return <SubscriptionTotals />;
  if (segment === 'rewards') return <RewardTotals />;
  return <LoanTotals kind={segment} />;
}

// Long totals shrink side by side. Wrapped, they would sit in opposite corners.
const styles = StyleSheet.create({ total: { flexShrink: 1 } });
