import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

/** States what email reminders send to the server, and what they do not. */
export function Disclosure(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <RowGroup>
      <Row
        icon={CloudUpload}
        iconColor="info"
        title={t('disclosure.sentTitle')}
        subtitle={t('disclosure.sent')}
      />
      <Row
        icon={Smartphone}
        iconColor="positive"
        title={t('disclosure.keptTitle')}
        subtitle={t('disclosure.kept')}
      />
    </RowGroup>
  );
}
