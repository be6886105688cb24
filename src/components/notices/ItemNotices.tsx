import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DemoItemBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner icon={FlaskConical} color="gray" message={t('demo.itemNotice')} />;
}

export function ReadOnlyBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner
      icon={Lock}
      color="warning"
      message={t('readOnly.message')}
      action={{ label: t('readOnly.action'), onPress: () => navigation.navigate('Plans') }}
    />
  );
}
