import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { useStores } from '@/hooks/useStores';

export function PendingDeletionBanner(): ReactElement | null {
  const { t } = useTranslation('privacy');
  const isPending = useStore(useStores().deletion, (state) => state.isPending);
  return isPending ? (
    <Banner icon={CloudOff} color="warning" message={t('deletion.pending')} />
  ) : null;
}
