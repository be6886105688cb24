import type { Tier } from '@duemap/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import type { BillingResult } from '@/services/billing';
import { restorePurchases } from '@/stores/tiers/entitlement';
import { showToast, type Toast } from '@/stores/toasts/toastStore';

export function RestoreButton({ onRestored }: { onRestored: (tier: Tier) => void }): ReactElement {
  const { t } = useTranslation('tiers');
  const stores = useStores();
  const { run, isRunning } = useAction();

  function describeResult(result: BillingResult): Toast {
    if (result.status !== 'ok') return { message: t(`failures.${result.status}`), tone: 'info' };
    if (result.tier === 'free') return { message: t('nothingToRestore'), tone: 'info' };
    return { message: t('restored', { name: t(`names.${result.tier}`) }) };
  }

  async function handleRestore(): Promise<void> {
    const result = await restorePurchases(stores);
    showToast(stores, describeResult(result));
    if (result.status === 'ok') onRestored(result.tier);
  }

  return (
    <Button
      label={t('restore')}
      variant="plain"
      isBusy={isRunning}
      onPress={() => void run(handleRestore)}
    />
  );
}
