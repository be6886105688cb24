import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { RootScreenProps } from '@/constants/routes';
import { getRecurringCashFlow, hasRuleEnded, type RecurringRule } from '@/domain/ledger/recurring';
import { useLedger } from '@/hooks/useLedger';
import { useRates } from '@/hooks/useStores';
import { RuleRow } from './RuleRow';

const SECTIONS = ['income', 'expense', 'transfer', 'ended'] as const;

function getSection(rule: RecurringRule): RecurringRule['type'] | 'ended' {
  return hasRuleEnded(rule) ? 'ended' : rule.type;
}

export function RecurringScreen({ navigation }: RootScreenProps<'Recurring'>): ReactElement {
  const { t } = useTranslation('ledger');
  const { recurringRules } = useLedger();
  const addAction = {
    label: t('recurring.add'),
    onPress: () => navigation.navigate('RecurringForm'),
  };

  function renderSection(section: (typeof SECTIONS)[number]): ReactElement | null {
    const rules = recurringRules.filter((rule) => getSection(rule) === section);
    if (rules.length === 0) return null;
    return (
      <Section key={section} title={t(`recurring.sections.${section}`)}>
        <CollapsibleRows
          rows={rules.map((rule) => (
            <RuleRow key={rule.id} rule={rule} />
          ))}
        />
      </Section>
    );
  }

  if (recurringRules.length === 0) {
    return (
      <StackScreen title={t('recurring.title')}>
        <EmptyState
          icon={Repeat}
          title={t('recurring.emptyTitle')}
          message={t('recurring.emptyMessage')}
          action={addAction}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('recurring.title')} actions={<IconButton icon={Plus} {...addAction} />}>
      <MonthlySummary />
      {SECTIONS.map(renderSection)}
    </StackScreen>
  );
}

function MonthlySummary(): ReactElement {
  const { t } = useTranslation('ledger');
  const { recurringRules, accounts } = useLedger();
  const rates = useRates();
  const { income, expense, missingCurrencies } = getRecurringCashFlow(
    recurringRules,
    accounts,
    rates,
  );
  const currency = rates.homeCurrency;
  return (
    <>
      <Card tint="accent">
        <Stat label={t('recurring.leftOver')}>
          <Amount amount={income - expense} currency={currency} variant="hero" />
        </Stat>
        <StatRow>
          <Stat label={t('recurring.sections.income')}>
            <Amount amount={income} currency={currency} color={income > 0 ? 'positive' : 'text'} />
          </Stat>
          <Stat label={t('recurring.sections.expense')} align="flex-end">
            <Amount amount={expense} currency={currency} />
          </Stat>
        </StatRow>
      </Card>
      <MissingRateBanner currencies={missingCurrencies} />
    </>
  );
}
