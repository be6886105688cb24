import Archive from 'lucide-react-native/icons/archive';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClearDemo } from '@/hooks/useClearDemo';
import { useRestartApp } from '@/hooks/useRestartApp';
import { useStores } from '@/hooks/useStores';
import { requestAccountDeletion } from '@/stores/deletion/accountDeletion';
import { eraseDeviceData } from '@/stores/deletion/eraseDeviceData';
import { startDemo } from '@/stores/demo/demoActions';
import { showToast } from '@/stores/toasts/toastStore';
import { useLastBackupLabel } from './useLastBackupLabel';

export function DataSection(): ReactElement {
  const { t } = useTranslation(['settings', 'privacy', 'common']);
  const stores = useStores();
  const navigation = useAppNavigation();
  const restartApp = useRestartApp();
  const clearDemo = useClearDemo();
  const { run, isRunning } = useAction();
  const isDemoActive = useStore(stores.demo, (state) => state.isActive);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function addDemoData(): Promise<void> {
    await startDemo(stores);
    showToast(stores, { message: t('demoStarted') });
  }

  async function deleteAllData(): Promise<void> {
    await requestAccountDeletion(stores);
    restartApp(() => eraseDeviceData(stores.services));
  }

  return (
    <Section title={t('sections.data')}>
      <RowGroup>
        <Row
          title={t('privacy:backup.title')}
          subtitle={useLastBackupLabel()}
          icon={Archive}
          iconColor="info"
          showsChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          title={t(isDemoActive ? 'common:demo.clear' : 'tryDemo')}
          icon={FlaskConical}
          iconColor="gray"
          onPress={isDemoActive ? clearDemo : () => void run(addDemoData)}
        />
        <Row
          title={t('privacy:deletion.title')}
          titleColor="negative"
          icon={Trash}
          iconColor="negative"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('privacy:deletion.question')}
          message={t('privacy:deletion.message')}
          confirmLabel={t('privacy:deletion.confirm')}
          isDestructive
          isBusy={isRunning}
          onConfirm={() => void run(deleteAllData)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Section>
  );
}
