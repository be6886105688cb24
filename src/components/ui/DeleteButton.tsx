import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { showToast } from '@/stores/toasts/toastStore';
import type { Undo } from '@/stores/undo';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteButtonProps {
  label: string;
  itemName: string;
  /** Says what else the delete removes. */
  message: string;
  onDelete: () => Promise<Undo>;
}

/** Deletes a detail screen's item after a confirmation, and leaves that screen. */
export function DeleteButton({
  label,
  itemName: name,
  message,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useAppNavigation();
  const { run, isRunning } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteItem(): Promise<void> {
    // Leaving first keeps the screen from showing its not-found state.
    navigation.goBack();
    const undo = await onDelete();
    showToast(stores, { message: t('delete.done', { name }), undo });
  }

  return (
    <>
      <Button
        label={label}
        icon={Trash}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('delete.title', { name })}
          message={message}
          confirmLabel={t('actions.delete')}
          isDestructive
          isBusy={isRunning}
          onConfirm={() => void run(deleteItem)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
