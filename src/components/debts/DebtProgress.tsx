import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getUtilizationColor } from '@/constants/statusColors';
import type { ColorName } from '@/constants/theme';
import { getUtilization, type Currency, type MinorUnits } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';

interface DebtProgressProps {
  ratio: number;
  color: ColorName;
  ratioLabel: string;
  amountLabel: string;
  amountColor?: ColorName;
}

/** A bar above an amount and a percentage. Screen readers get the two labels only. */
export function DebtProgress(props: DebtProgressProps): ReactElement {
  const { ratio, color, ratioLabel, amountLabel, amountColor = 'textSecondary' } = props;
  return (
    <VStack>
      <View aria-hidden>
        <ProgressBar ratio={ratio} label={ratioLabel} color={color} />
      </View>
      <HStack justify="space-between" wraps style={styles.labels}>
        <Text variant="subtitle" color={amountColor}>
          {amountLabel}
        </Text>
        <Text variant="subtitle" color="textSecondary">
          {ratioLabel}
        </Text>
      </HStack>
    </VStack>
  );
}

interface CreditUsageProps {
  balance: MinorUnits;
  /** 0 while a card's limit is still being typed. */
  creditLimit: MinorUnits;
  currency: Currency;
}

/** How much of a card or a line is used, and what is still available. */
export function CreditUsage({ balance, creditLimit, currency }: CreditUsageProps): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const utilization = getUtilization(balance, creditLimit);
  const availableCredit = creditLimit > 0 ? creditLimit - balance : 0;
  const amount = format.amount(Math.abs(availableCredit), currency);
  const isOverLimit = availableCredit < 0;
  return (
    <DebtProgress
      ratio={utilization}
      color={getUtilizationColor(utilization)}
      ratioLabel={t('tile.used', { percent: format.percent(utilization) })}
      amountLabel={t(isOverLimit ? 'tile.overLimit' : 'tile.available', { amount })}
      amountColor={isOverLimit ? 'negative' : undefined}
    />
  );
}

const styles = StyleSheet.create({ labels: { rowGap: 0 } });
