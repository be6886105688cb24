import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalCard } from '@/components/ledger/GoalCard';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { YearMonth } from '@/domain/dates';
import { TARGET_SAVINGS_RATE } from '@/domain/insights/healthScore';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLedger } from '@/hooks/useLedger';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useCashFlows, type MonthlyCashFlow } from './useCashFlows';

const MAX_GOAL_COUNT = 3;

function SavingsRate({ month, income, expense, savingsRate }: MonthlyCashFlow): ReactElement {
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
}

export function SavingsSection({ month }: { month: YearMonth }): ReactElement | null {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const { goals } = useLedger();
  const cashFlow = useCashFlows(month, 1)?.[0];
  if (!cashFlow) return null;

  const seeAll = { label: t('goals.seeAll'), onPress: () => navigation.navigate('Goals') };
  return (
    <>
      <SavingsRate {...cashFlow} />
      <Section title={t('goals.title')} action={goals.length > 0 ? seeAll : undefined}>
        {goals.slice(0, MAX_GOAL_COUNT).map((goal) => (
          <GoalCard key={goal.id} goal={goal} />
        ))}
        {goals.length === 0 && (
          <RowGroup>
            <Row
              icon={Target}
              title={t('goals.add')}
              subtitle={t('goals.addHint')}
              showsChevron
              onPress={() => navigation.navigate('GoalForm')}
            />
          </RowGroup>
        )}
      </Section>
    </>
  );
}
