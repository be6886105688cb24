import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryAmount } from '@/components/ledger/EntryAmount';
import { getEntryAppearance } from '@/components/ledger/entryAppearance';
import { Row } from '@/components/ui/Row';
import { hasRuleEnded, type RecurringRule } from '@/domain/ledger/recurring';
import { getFrequency } from '@/domain/ledger/recurringForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLedger } from '@/hooks/useLedger';
import { useFormat } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

export function RuleRow({ rule }: { rule: RecurringRule }): ReactElement {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const { accounts, categories } = useLedger();
  const account = accounts.find(({ id }) => id === rule.accountId);
  const frequency = getFrequency(rule);
  const interval =
    frequency === 'custom'
      ? t('recurring.everyDays', { count: rule.intervalCount })
      : t(`recurring.frequencies.${frequency}`);

  return (
    <Row
      {...(!isNarrow && getEntryAppearance(rule, categories))}
      title={rule.note}
      subtitle={joinLabels([!hasRuleEnded(rule) && format.monthDay(rule.nextDate), interval])}
      trailing={
        account && <EntryAmount type={rule.type} amount={rule.amount} currency={account.currency} />
      }
      onPress={() => navigation.navigate('RecurringForm', { recurringId: rule.id })}
    />
  );
}
