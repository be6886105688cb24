import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { showToast } from '@/stores/toasts/toastStore';

interface UndoableDeleteButtonProps {
  /** The toast that offers the undo. */
  message: string;
  /** Resolves to the undo function. */
  onDelete: () => Promise<() => Promise<void>>;
  onDeleted?: () => void;
  label?: string;
  variant?: 'header' | 'plain';
}

/** Deletes at once and offers to undo it. */
export function UndoableDeleteButton({
  message,
  onDelete,
  onDeleted,
  label,
  variant = 'header',
}: UndoableDeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { run } = useAction();

  async function deleteRecord(): Promise<void> {
    showToast(stores, { message, undo: await onDelete() });
    onDeleted?.();
  }

  return (
    <IconButton
      icon={Trash}
      label={label ?? t('actions.delete')}
      variant={variant}
      color={variant === 'header' ? 'negative' : 'textSecondary'}
      onPress={() => void run(deleteRecord)}
    />
  );
}
