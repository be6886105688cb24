import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { ProgressHeader } from '@/components/ledger/ProgressHeader';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, type ColorName } from '@/constants/theme';
import { getDailyAllowance, type BudgetLevel, type BudgetProgress } from '@/domain/budgets/budgets';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { useFormat, useToday } from '@/hooks/useStores';
import { BudgetBar } from './BudgetBar';

const LEVEL_COLORS: Record<BudgetLevel, ColorName> = {
  under: 'positive',
  threshold: 'warning',
  limit: 'negative',
};

interface BudgetRowProps {
  progress: BudgetProgress;
  onSelect: (categoryId: string) => void;
}

export const BudgetRow = memo(function BudgetRow({ progress, onSelect }: BudgetRowProps) {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const today = useToday();
  const { budget, spent, remaining, ratio, level } = progress;
  const { categoryId, currency } = budget;
  const name = useCategoryName()(categoryId);
  const category = useLedger().categories.find(({ id }) => id === categoryId);
  const color = LEVEL_COLORS[level];
  const amount = format.amount(Math.abs(remaining), currency);

  return (
    <Touchable onPress={() => onSelect(categoryId)} style={styles.row}>
      <ProgressHeader
        {...getCategoryAppearance(category)}
        title={name}
        subtitle={t('row.spent', {
          spent: format.amount(spent, currency),
          limit: format.amount(budget.monthlyLimit, currency),
        })}
        ratio={ratio}
      />
      <BudgetBar ratio={ratio} label={name} color={color} />
      <HStack justify="space-between" wraps>
        <Text variant="subtitle" color={level === 'under' ? 'text' : color}>
          {t(remaining < 0 ? 'row.over' : 'row.left', { amount })}
        </Text>
        {remaining > 0 && (
          <Text variant="subtitle" color="textSecondary">
            {t('row.perDay', {
              amount: format.amount(getDailyAllowance(remaining, today), currency),
            })}
          </Text>
        )}
      </HStack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
