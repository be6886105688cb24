import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useSetting, useStores } from '@/hooks/useStores';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { enableServerAlerts } from '@/stores/deals/serverAlerts';

/** The opt-in to uploading targets. It states what leaves the phone before anything does. */
export function ServerAlertsSwitch(): ReactElement {
  const { t } = useTranslation('deals');
  const stores = useStores();
  const updateSettings = useUpdateSettings();
  const { run } = useAction();
  const isOn = useSetting('serverPriceAlerts');
  const isPending = useStore(stores.deals.upload, (state) => state.isPending);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleChange(isTurningOn: boolean): void {
    if (isTurningOn) setIsConfirming(true);
    else updateSettings({ serverPriceAlerts: false });
  }

  function confirmOptIn(): void {
    setIsConfirming(false);
    void run(() => enableServerAlerts(stores));
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('serverAlerts.title')}
          subtitle={t(`serverAlerts.${isOn ? 'on' : 'off'}.${isPending ? 'pending' : 'synced'}`)}
          isOn={isOn}
          onChange={handleChange}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('serverAlerts.title')}
          message={`${t('serverAlerts.uploaded')}\n\n${t('serverAlerts.kept')}`}
          confirmLabel={t('serverAlerts.confirm')}
          onConfirm={confirmOptIn}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
