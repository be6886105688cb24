import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/domain/collections';
import libraries from './licenses.generated.json';

const LIBRARIES_BY_LICENSE = [...groupBy(libraries, (library) => library.license)];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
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
      <Section title={t('about.licenses')}>
        <RowGroup>
          <Row title="CC BY-SA 4.0" subtitle={t('about.holidayCredit')} />
          {LIBRARIES_BY_LICENSE.map(([license, members]) => (
            <Row
              key={license}
              title={license}
              subtitle={members.map(({ name }) => name).join(', ')}
            />
          ))}
        </RowGroup>
      </Section>
    </StackScreen>
  );
}
