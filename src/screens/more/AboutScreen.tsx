import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { groupBy } from '@/domain/collections';
import libraries from './licenses.generated.json';

const LIBRARIES_BY_LICENSE = groupBy(libraries, (library) => library.license);

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [openLicense, setOpenLicense] = useState<string | null>(null);
  return (
    <StackScreen title={t('about.title')}>
      <Card tint="accent">
        <VStack align="center">
          <Logo cellSize={22} />
          <Text variant="tabTitle">{t('common:appName')}</Text>
          <Text color="textSecondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </VStack>
      </Card>
      <Section title={t('about.licenses')} footnote={t('about.holidayCredit')}>
        <RowGroup>
          {[...LIBRARIES_BY_LICENSE].map(([license, { length }]) => (
            <Row
              key={license}
              title={license}
              value={String(length)}
              showsChevron
              onPress={() => setOpenLicense(license)}
            />
          ))}
        </RowGroup>
      </Section>
      {openLicense !== null && (
        <Sheet title={openLicense} onClose={() => setOpenLicense(null)}>
          <Text color="textSecondary" style={styles.names}>
            {LIBRARIES_BY_LICENSE.get(openLicense)
              ?.map(({ name }) => name)
              .join('\n')}
          </Text>
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // A right-to-left paragraph would move the @ of a package name to its end.
  names: { paddingHorizontal: SPACING.xs, writingDirection: 'ltr' },
});
