import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { UserError } from '@/domain/userError';
import { ServerError } from '@/services/server';
import { deleteAccount, signOut } from '@/stores/account/accountActions';
import { getCurrentTier } from '@/stores/tiers/tierGuards';
import { showToast } from '@/stores/toasts/toastStore';

const ACTIONS = { signOut, deleteAccount };

export type SessionAction = keyof typeof ACTIONS;

interface EndSessionSheetProps {
  action: SessionAction;
  onClose: () => void;
}

export function EndSessionSheet({ action, onClose }: EndSessionSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const stores = useStores();
  const { run, isRunning } = useAction();
  const planNotice = getCurrentTier(stores) === 'free' ? '' : ` ${t('planNotice')}`;

  async function endSession(): Promise<void> {
    await ACTIONS[action](stores).catch((error: unknown) => {
      throw error instanceof ServerError ? new UserError(`account:${action}.failed`) : error;
    });
    showToast(stores, { message: t(`${action}.done`) });
    onClose();
  }

  return (
    <ConfirmSheet
      title={t(`${action}.title`)}
      message={t(`${action}.message`) + planNotice}
      confirmLabel={t(`${action}.label`)}
      isDestructive={action === 'deleteAccount'}
      isBusy={isRunning}
      onConfirm={() => void run(endSession)}
      onClose={onClose}
    />
  );
}
