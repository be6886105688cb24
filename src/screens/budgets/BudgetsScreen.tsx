import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { countDaysLeft } from '@/domain/budgets/budgets';
import { useCategoryName } from '@/hooks/useLedger';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import { BudgetRow } from './BudgetRow';
import { BudgetSheet } from './BudgetSheet';
import { BudgetSummary } from './BudgetSummary';
import { SuggestSheet } from './SuggestSheet';
import { useBudgetOverview, type BudgetOverview } from './useBudgetOverview';

export function BudgetsScreen(): ReactElement {
  const { t } = useTranslation('budgets');
  const overview = useBudgetOverview();
  return (
    <StackScreen title={t('title')} actions={<PrivacyModeButton />}>
      {overview && <BudgetList {...overview} />}
    </StackScreen>
  );
}

function BudgetList({ budgeted, unbudgeted, suggestions }: BudgetOverview): ReactElement {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const today = useToday();
  const homeCurrency = useSetting('homeCurrency');
  const getCategoryName = useCategoryName();
  const [editedId, setEditedId] = useState<string | null>(null);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const budgets = budgeted.map(({ budget }) => budget);
  const suggestAction = { label: t('suggest.action'), onPress: () => setIsSuggesting(true) };

  return (
    <>
      {budgets.some(({ isDemo }) => !isDemo) && <PermissionBanner reason="budgets" />}
      {budgets.length === 0 ? (
        <EmptyState
          icon={Gauge}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={suggestAction}
        />
      ) : (
        <>
          <BudgetSummary budgeted={budgeted} />
          <Section title={t('daysLeft', { count: countDaysLeft(today) })} action={suggestAction}>
            <RowGroup>
              {budgeted.map((progress) => (
                <BudgetRow
                  key={progress.budget.categoryId}
                  progress={progress}
                  onPress={() => setEditedId(progress.budget.categoryId)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      {unbudgeted.length > 0 && (
        <Section title={t('unbudgeted')}>
          <RowGroup>
            {unbudgeted.map(({ category, spent }) => (
              <Row
                key={category.id}
                {...getCategoryAppearance(category)}
                title={getCategoryName(category.id)}
                subtitle={
                  spent > 0
                    ? t('row.spentThisMonth', { amount: format.amount(spent, homeCurrency) })
                    : undefined
                }
                showsChevron
                onPress={() => setEditedId(category.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {editedId !== null && (
        <BudgetSheet
          categoryId={editedId}
          budget={budgets.find(({ categoryId }) => categoryId === editedId)}
          suggestion={suggestions.find(({ categoryId }) => categoryId === editedId)}
          onClose={() => setEditedId(null)}
        />
      )}
      {isSuggesting && (
        <SuggestSheet
          suggestions={suggestions}
          budgets={budgets}
          onClose={() => setIsSuggesting(false)}
        />
      )}
    </>
  );
}
