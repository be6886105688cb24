import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import type { MinorUnits } from '@/domain/money';
import { getHomeExtraPayment } from '@/domain/payoff/payoffChoice';
import type { NamedDebt } from '@/domain/payoff/payoffDebts';
import type { PayoffMethod, PayoffPlan } from '@/domain/payoff/payoffPlan';
import { useAction } from '@/hooks/useAction';
import { useRates, useStores } from '@/hooks/useStores';
import { setPayoffChoice } from '@/stores/payoff/payoffStore';
import { showToast } from '@/stores/toasts/toastStore';

interface ChoiceButtonProps {
  plan: PayoffPlan<NamedDebt>;
  method: PayoffMethod;
  /** `null` while the typed text is not an amount. */
  extraPayment: MinorUnits | null;
}

/** Follows the plan on screen, or stops following it. */
export function ChoiceButton({ plan, method, extraPayment }: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation('payoff');
  const stores = useStores();
  const rates = useRates();
  const { run } = useAction();
  const { choice } = useStore(stores.payoff);
  const isChosen = choice?.method === method && getHomeExtraPayment(choice, rates) === extraPayment;

  async function choosePlan(): Promise<void> {
    const undo = await setPayoffChoice(stores, {
      method,
      extraPayment: extraPayment ?? 0,
      currency: rates.homeCurrency,
      isDemo: plan.debts.every(({ debt }) => debt.isDemo),
    });
    showToast(stores, { message: t('choice.saved'), undo });
  }

  async function clearChoice(): Promise<void> {
    showToast(stores, { message: t('choice.cleared'), undo: await setPayoffChoice(stores, null) });
  }

  if (isChosen) {
    return (
      <Button label={t('choice.clear')} variant="secondary" onPress={() => void run(clearChoice)} />
    );
  }
  return (
    <Button
      label={t('choice.save')}
      icon={Check}
      isDisabled={extraPayment === null || plan.monthCount === null}
      onPress={() => void run(choosePlan)}
    />
  );
}
