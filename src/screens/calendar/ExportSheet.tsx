import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useSetting, useStores } from '@/hooks/useStores';
import { exportCalendar } from '@/stores/calendar/exportCalendar';

/** States what the file holds before it leaves the phone. */
export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('calendar');
  const stores = useStores();
  const privacyMode = useSetting('privacyMode');
  const { run, isRunning } = useAction();

  async function shareAndClose(): Promise<void> {
    await exportCalendar(stores);
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('export.title')}
      message={t(privacyMode ? 'export.privateMessage' : 'export.message')}
      confirmLabel={t('export.share')}
      isBusy={isRunning}
      onConfirm={() => void run(shareAndClose)}
      onClose={onClose}
    />
  );
}
