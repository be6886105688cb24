import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { getPlanMonth } from '@/domain/payoff/payoffChoice';
import { PAYOFF_METHODS, type PayoffMethod, type PayoffPlan } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { playSelectionHaptic } from '@/services/haptics';

interface MethodListProps {
  plans: Record<PayoffMethod, PayoffPlan>;
  method: PayoffMethod;
  onChange: (method: PayoffMethod) => void;
}

/** The three methods side by side, each with its debt-free month and its interest. */
export function MethodList({ plans, method, onChange }: MethodListProps): ReactElement {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const today = useToday();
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
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <VStack gap="none" isFlexible>
          <HStack justify="space-between" wraps style={styles.line}>
            <Text weight="medium">{t(`methods.${name}.name`)}</Text>
            <Text weight="medium" color={monthCount === null ? 'negative' : 'text'}>
              {monthCount === null
                ? t('never.short')
                : format.shortMonthYear(getPlanMonth(today, monthCount))}
            </Text>
          </HStack>
          <HStack justify="space-between" wraps style={styles.line}>
            <Text variant="subtitle" color="textSecondary">
              {t(`methods.${name}.rule`)}
            </Text>
            {monthCount !== null && (
              <Text variant="subtitle" color="textSecondary">
                {t('interest', { amount: interest })}
              </Text>
            )}
          </HStack>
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
  line: { rowGap: 0 },
});
