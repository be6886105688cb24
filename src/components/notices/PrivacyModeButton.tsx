import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useSetting } from '@/hooks/useStores';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function PrivacyModeButton(): ReactElement {
  const { t } = useTranslation();
  const privacyMode = useSetting('privacyMode');
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      icon={privacyMode ? EyeOff : Eye}
      label={t(privacyMode ? 'actions.showAmounts' : 'actions.hideAmounts')}
      onPress={() => updateSettings({ privacyMode: !privacyMode })}
    />
  );
}
