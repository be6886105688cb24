import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyModeButton } from '@/components/notices/PrivacyModeButton';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { countDaysLeft } from '@/domain/budgets/budgets';
import { useToday } from '@/hooks/useStores';
import { BudgetRow } from './BudgetRow';
import { BudgetSheet } from './BudgetSheet';
import { BudgetSummary } from './BudgetSummary';
import { SuggestSheet } from './SuggestSheet';
import { UnbudgetedSection } from './UnbudgetedSection';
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

function BudgetList({ budgeted, unbudgeted }: BudgetOverview): ReactElement {
  const { t } = useTranslation('budgets');
  const today = useToday();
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
          <Section
            title={t('daysLeft', { count: countDaysLeft(today) })}
            action={suggestAction}
            footnote={t('paceHint')}
          >
            <RowGroup>
              {budgeted.map((progress) => (
                <BudgetRow
                  key={progress.budget.categoryId}
                  progress={progress}
                  onSelect={setEditedId}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      {unbudgeted.length > 0 && (
        <UnbudgetedSection unbudgeted={unbudgeted} onSelect={setEditedId} />
      )}
      {editedId !== null && (
        <BudgetSheet
          categoryId={editedId}
          budget={budgets.find(({ categoryId }) => categoryId === editedId)}
          onClose={() => setEditedId(null)}
        />
      )}
      {isSuggesting && <SuggestSheet budgets={budgets} onClose={() => setIsSuggesting(false)} />}
    </>
  );
}
