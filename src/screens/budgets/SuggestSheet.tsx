import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import type { Budget } from '@/domain/budgets/budgets';
import type { BudgetSuggestion } from '@/domain/budgets/suggestions';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { useFormat } from '@/hooks/useStores';
import { useBudgetSuggestions } from './useBudgetSuggestions';
import { useSaveBudgets } from './useSaveBudgets';

const WHOLE_UNITS = { hidesCents: true };

interface SuggestSheetProps {
  budgets: readonly Budget[];
  onClose: () => void;
}

export function SuggestSheet({ budgets, onClose }: SuggestSheetProps): ReactElement | null {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const navigation = useAppNavigation();
  const getCategoryName = useCategoryName();
  const { categories } = useLedger();
  const saveBudgets = useSaveBudgets();
  const { run, isRunning } = useAction();
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const suggestions = useBudgetSuggestions();
  if (!suggestions) return null;

  const chosen = suggestions.filter(({ categoryId }) => !skippedIds.includes(categoryId));

  async function applySuggestions(): Promise<void> {
    await saveBudgets(chosen);
    onClose();
  }

  function renderSuggestion({
    categoryId,
    currency,
    monthlyLimit,
    monthlyMean,
  }: BudgetSuggestion): ReactElement {
    const isChosen = !skippedIds.includes(categoryId);
    const budget = budgets.find((item) => item.categoryId === categoryId);
    return (
      <Row
        key={categoryId}
        role="checkbox"
        aria-checked={isChosen}
        {...(!isNarrow && getCategoryAppearance(categories.find(({ id }) => id === categoryId)))}
        title={getCategoryName(categoryId)}
        subtitle={
          budget
            ? t('suggest.replaces', {
                amount: format.amount(budget.monthlyLimit, budget.currency, WHOLE_UNITS),
              })
            : t('suggest.mean', { amount: format.amount(monthlyMean, currency, WHOLE_UNITS) })
        }
        trailing={
          <HStack>
            <Amount
              amount={monthlyLimit}
              currency={currency}
              hidesCents
              color={isChosen ? 'text' : 'textSecondary'}
            />
            <Icon
              icon={isChosen ? CircleCheck : Circle}
              color={isChosen ? 'accent' : 'textSecondary'}
              size={22}
            />
          </HStack>
        }
        onPress={() =>
          setSkippedIds(
            isChosen ? [...skippedIds, categoryId] : skippedIds.filter((id) => id !== categoryId),
          )
        }
      />
    );
  }

  const applyButton = (
    <Button
      label={t('suggest.apply')}
      isDisabled={chosen.length === 0}
      isBusy={isRunning}
      onPress={() => void run(applySuggestions)}
    />
  );

  return (
    <Sheet
      title={t('suggest.title')}
      footer={suggestions.length > 0 && applyButton}
      onClose={onClose}
    >
      {suggestions.length === 0 ? (
        <EmptyState
          icon={CalendarClock}
          title={t('suggest.emptyTitle')}
          message={t('suggest.emptyMessage')}
          action={{ label: t('suggest.import'), onPress: () => navigation.navigate('Import') }}
        />
      ) : (
        <>
          <Footnote>{t('suggest.explanation')}</Footnote>
          <MissingRateBanner currencies={suggestions.flatMap((item) => item.missingCurrencies)} />
          <RowGroup>{suggestions.map(renderSuggestion)}</RowGroup>
        </>
      )}
    </Sheet>
  );
}
