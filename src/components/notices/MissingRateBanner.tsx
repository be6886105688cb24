import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Currency } from '@/domain/money';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Names the currencies that a total leaves out. Renders nothing when there are none. */
export function MissingRateBanner({
  currencies,
}: {
  currencies: readonly Currency[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (currencies.length === 0) return null;
  return (
    <Banner
      color="warning"
      icon={TriangleAlert}
      message={t('missingRate.message', { currencies: [...new Set(currencies)].join(', ') })}
      action={{ label: t('missingRate.action'), onPress: () => navigation.navigate('Rates') }}
    />
  );
}
