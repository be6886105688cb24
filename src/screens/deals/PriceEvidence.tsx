import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { fromEpochDay } from '@/domain/dates';
import type { Product } from '@/domain/deals/product';
import type { PriceVerdict } from '@/domain/prices/priceVerdict';
import { useFormat } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const MARK_SIZE = 8;

interface PriceEvidenceProps {
  product: Product;
  verdict: PriceVerdict;
}

/** Splits the tracked days by how they compare with the current price, and explains the discount. */
export function PriceEvidence({ product, verdict }: PriceEvidenceProps): ReactElement {
  const { change, currency, timeline } = product;
  const { dayCount, lowerDayCount, higherDayCount } = verdict;
  const { t } = useTranslation('deals');
  const { colors } = useTheme();
  const format = useFormat();
  const dayGroups = [
    { key: 'lower', count: lowerDayCount, backgroundColor: colors.warning },
    { key: 'same', count: dayCount - lowerDayCount - higherDayCount, backgroundColor: colors.gray },
    { key: 'higher', count: higherDayCount, backgroundColor: colors.positive },
  ] as const;

  const footnote =
    change && change.kind !== 'raisedBeforeSale'
      ? t(`change.${change.kind}`, {
          discount: format.percent(change.discountRatio, 1),
          previousPrice: format.amount(change.previousPrice, currency),
          referencePrice: format.amount(change.referencePrice, currency),
          date: format.date(fromEpochDay(timeline.currentStep.startDay)),
        })
      : undefined;

  return (
    <Section title={t('evidence.title', { dayCount })} footnote={footnote}>
      <Card>
        <StatRow>
          <Stat label={t('evidence.lowest')}>
            <Amount amount={verdict.lowestPrice} currency={currency} />
          </Stat>
          <Stat label={t('evidence.median')}>
            <Amount amount={verdict.medianPrice} currency={currency} />
          </Stat>
          <Stat label={t('evidence.highest')}>
            <Amount amount={verdict.highestPrice} currency={currency} />
          </Stat>
        </StatRow>
        <HStack aria-hidden style={styles.bar}>
          {dayGroups.map(
            ({ key, count, backgroundColor }) =>
              count > 0 && (
                <View key={key} style={[styles.mark, { flexGrow: count, backgroundColor }]} />
              ),
          )}
        </HStack>
        {dayGroups.map(({ key, count, backgroundColor }) => (
          <HStack key={key} accessible>
            <View style={[styles.mark, { backgroundColor }]} />
            <Text variant="subtitle" color="textSecondary" style={styles.label}>
              {t(`evidence.${key}`)}
            </Text>
            <Text variant="subtitle" weight="medium">
              {t('evidence.days', { count })}
            </Text>
          </HStack>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: RADII.pill },
  label: { flex: 1 },
});
