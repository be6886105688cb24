import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TARGET_SAVINGS_RATE } from '@/domain/insights/healthScore';
import { useFormat, useSetting } from '@/hooks/useStores';
import type { MonthlyCashFlow } from './useCashFlows';

export const SavingsRateSection = memo(function SavingsRateSection({
  month,
  income,
  expense,
  savingsRate,
}: MonthlyCashFlow) {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const title = t('savings.title', { month: format.month(month) });
  const color = (savingsRate ?? 0) >= TARGET_SAVINGS_RATE ? 'positive' : 'warning';

  function describeSavings(): string {
    if (savingsRate === null) return t('savings.noIncome');
    return t(savingsRate < 0 ? 'savings.overspent' : 'savings.saved', {
      amount: format.amount(Math.abs(income - expense), currency),
      income: format.amount(income, currency),
    });
  }

  return (
    <Section title={title}>
      <Card>
        <HStack justify="space-between" wraps>
          <Text variant="figure">{savingsRate === null ? '—' : format.percent(savingsRate)}</Text>
          <Badge
            label={t('savings.target', { percent: format.percent(TARGET_SAVINGS_RATE) })}
            color={savingsRate === null ? 'gray' : color}
          />
        </HStack>
        <ProgressBar ratio={(savingsRate ?? 0) / TARGET_SAVINGS_RATE} label={title} color={color} />
        <Text variant="subtitle" color="textSecondary">
          {describeSavings()}
        </Text>
      </Card>
    </Section>
  );
});
