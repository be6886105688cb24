import { LANGUAGES, REGIONS, type Language } from '@duemap/contracts';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '@/components/ui/SelectRow';
import { REGION_PROFILES } from '@/domain/regions';
import { useCurrencyOptions } from '@/hooks/useCurrencyOptions';
import { useSetting } from '@/hooks/useStores';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

/** Each language in its own words, so that a user can always find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  ar: 'العربية',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  return (
    <SelectRow
      title={t('language')}
      icon={Languages}
      iconColor="cyan"
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useSetting('language')}
      onChange={(language) => updateSettings({ language })}
    />
  );
}

export function HomeCurrencyRow(): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  return (
    <SelectRow
      title={t('homeCurrency')}
      icon={Coins}
      iconColor="yellow"
      options={useCurrencyOptions()}
      value={useSetting('homeCurrency')}
      onChange={(homeCurrency) => updateSettings({ homeCurrency })}
    />
  );
}

/** With `setsCurrency`, choosing a region also chooses its currency. */
export function RegionRow({ setsCurrency = false }: { setsCurrency?: boolean }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const updateSettings = useUpdateSettings();
  return (
    <SelectRow
      title={t('region')}
      icon={Globe}
      iconColor="lime"
      options={REGIONS.map((value) => ({ value, label: t(`common:regions.${value}`) }))}
      value={useSetting('region')}
      onChange={(region) =>
        updateSettings(
          setsCurrency ? { region, homeCurrency: REGION_PROFILES[region].currency } : { region },
        )
      }
    />
  );
}
