import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ImportRecord } from '@/database/repositories/imports';
import { getYearMonth } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useStores';
import { formatDateRange } from './formatDateRange';

export function ImportResult({ record }: { record: ImportRecord }): ReactElement {
  const { t } = useTranslation('statementImport');
  const navigation = useAppNavigation();
  const format = useFormat();
  const month = getYearMonth(record.endDate);
  const ledgerParams = { month, accountId: record.accountId };
  return (
    <Card tint="positive">
      <HStack gap="md">
        <IconTile icon={CircleCheck} color="positive" size={48} />
        <VStack gap="none" isFlexible>
          <Text role="heading" variant="title">
            {t('result.title', { count: record.rowCount })}
          </Text>
          <Text variant="subtitle" color="textSecondary">
            {formatDateRange(format, record)}
          </Text>
        </VStack>
      </HStack>
      <HStack wraps>
        <Button
          label={t('result.openInsights')}
          isCompact
          style={styles.button}
          onPress={() => navigation.navigate('Insights', { month })}
        />
        <Button
          label={t('result.openLedger')}
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => navigation.popTo('Tabs', { screen: 'Ledger', params: ledgerParams })}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
