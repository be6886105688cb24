import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { AmountField, TextField } from '@/components/form/TextField';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { createBudgetSchema } from '@/domain/budgets/budgetForm';
import { DEFAULT_ALERT_PERCENT, type Budget } from '@/domain/budgets/budgets';
import type { BudgetSuggestion } from '@/domain/budgets/suggestions';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCategoryName } from '@/hooks/useLedger';
import { useFormat, useSetting, useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteBudget } from '@/stores/budgets/budgetActions';
import { showToast } from '@/stores/toasts/toastStore';
import { useBudgetSuggestions } from './useBudgetSuggestions';
import { useSaveBudgets } from './useSaveBudgets';

interface BudgetSheetProps {
  categoryId: string;
  budget: Budget | undefined;
  onClose: () => void;
}

export function BudgetSheet({ categoryId, budget, onClose }: BudgetSheetProps): ReactElement {
  const { t } = useTranslation('budgets');
  const stores = useStores();
  const format = useFormat();
  const navigation = useAppNavigation();
  const getCategoryName = useCategoryName();
  const saveBudgets = useSaveBudgets();
  const suggestion = useBudgetSuggestions()?.find((item) => item.categoryId === categoryId);
  const { run } = useAction();
  const homeCurrency = useSetting('homeCurrency');
  const [currency, setCurrency] = useState(budget?.currency ?? homeCurrency);
  const form = useZodForm(createBudgetSchema(useSetting('region')), {
    monthlyLimit: budget ? format.amountInput(budget.monthlyLimit) : '',
    alertAtPct: String(budget?.alertAtPct ?? DEFAULT_ALERT_PERCENT),
  });

  function fillLimit(suggested: BudgetSuggestion): void {
    setCurrency(suggested.currency);
    form.setValue('monthlyLimit', format.amountInput(suggested.monthlyLimit), {
      shouldValidate: true,
    });
  }

  async function removeBudget(removedBudget: Budget): Promise<void> {
    showToast(stores, { message: t('removed'), undo: await deleteBudget(stores, removedBudget) });
    onClose();
  }

  return (
    <FormSheet
      title={getCategoryName(categoryId)}
      form={form}
      onSubmit={(values) => saveBudgets([{ ...values, categoryId, currency }])}
      onClose={onClose}
    >
      {budget?.isDemo && <DemoItemBanner />}
      <RowGroup>
        <AmountField
          control={form.control}
          name="monthlyLimit"
          label={t('form.limit')}
          currency={currency}
          autoFocus={!budget}
        />
        <TextField
          control={form.control}
          name="alertAtPct"
          label={t('form.alertAt')}
          hint={t('form.alertHint')}
          unit="%"
          inputMode="numeric"
        />
      </RowGroup>
      <RowGroup>
        {suggestion && (
          <Row
            icon={WandSparkles}
            title={t('form.useSuggestion', {
              amount: format.amount(suggestion.monthlyLimit, suggestion.currency),
            })}
            subtitle={t('suggest.mean', {
              amount: format.amount(suggestion.monthlyMean, suggestion.currency),
            })}
            onPress={() => fillLimit(suggestion)}
          />
        )}
        <Row
          icon={ReceiptText}
          iconColor="gray"
          title={t('form.showTransactions')}
          showsChevron
          onPress={() => navigation.popTo('Tabs', { screen: 'Ledger', params: { categoryId } })}
        />
      </RowGroup>
      {budget && (
        <Button
          label={t('form.remove')}
          icon={Trash}
          variant="destructive"
          onPress={() => void run(() => removeBudget(budget))}
        />
      )}
    </FormSheet>
  );
}
