import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { MinorUnits } from '@/domain/money';
import { useSetting } from '@/hooks/useStores';

/** A caption at the start, and an amount in the home currency at the end. */
export function AmountLine({ label, amount }: { label: string; amount: MinorUnits }): ReactElement {
  const currency = useSetting('homeCurrency');
  return (
    <HStack accessible align="baseline">
      <Text variant="subtitle" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Amount amount={amount} currency={currency} color={amount < 0 ? 'negative' : 'text'} />
    </HStack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
