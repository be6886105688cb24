import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeCurrencyRow, LanguageRow, RegionRow } from '@/components/settings/LocaleRows';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { APPEARANCES } from '@/domain/settings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSetting } from '@/hooks/useStores';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('sections.preferences')} footnote={t('preferencesNote')}>
      <RowGroup>
        <SelectRow
          title={t('appearance.title')}
          icon={SunMoon}
          iconColor="purple"
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={useSetting('appearance')}
          onChange={(appearance) => updateSettings({ appearance })}
        />
        <LanguageRow />
        <RegionRow />
        <HomeCurrencyRow />
        <Row
          title={t('rates.title')}
          icon={ArrowLeftRight}
          iconColor="pink"
          showsChevron
          onPress={() => navigation.navigate('Rates')}
        />
      </RowGroup>
    </Section>
  );
}
