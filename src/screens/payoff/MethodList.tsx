import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { PAYOFF_METHODS, type PayoffMethod, type PayoffPlan } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting } from '@/hooks/useStores';
import { playSelectionHaptic } from '@/services/haptics';
import { EndMonth } from './EndMonth';

interface MethodListProps {
  plans: Record<PayoffMethod, PayoffPlan>;
  method: PayoffMethod;
  onChange: (method: PayoffMethod) => void;
}

/** The three methods side by side, each with its debt-free month and its interest. */
export function MethodList({ plans, method, onChange }: MethodListProps): ReactElement {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const currency = useSetting('homeCurrency');

  function renderMethod(name: PayoffMethod): ReactElement {
    const { monthCount, totalInterest } = plans[name];
    const isSelected = name === method;
    const interest = format.amount(totalInterest, currency, { hidesCents: true });
    return (
      <Touchable
        key={name}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          playSelectionHaptic();
          onChange(name);
        }}
        style={styles.row}
      >
        <SelectionMark isSelected={isSelected} />
        <VStack gap="none" isFlexible>
          <Text weight="medium">{t(`methods.${name}.name`)}</Text>
          <Text variant="subtitle" color="textSecondary">
            {t(`methods.${name}.rule`)}
          </Text>
        </VStack>
        <VStack gap="none" align="flex-end" style={styles.result}>
          <EndMonth monthCount={monthCount} />
          {monthCount !== null && (
            <Text variant="subtitle" color="textSecondary">
              {t('interest', { amount: interest })}
            </Text>
          )}
        </VStack>
      </Touchable>
    );
  }

  return <RowGroup>{PAYOFF_METHODS.map(renderMethod)}</RowGroup>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  result: { maxWidth: '45%' },
});
