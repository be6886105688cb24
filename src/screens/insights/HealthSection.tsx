import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DonutChart } from '@/components/charts/DonutChart';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { HealthReport } from '@/domain/insights/healthReport';
import { MAX_SCORE, type HealthFactor, type HealthScore } from '@/domain/insights/healthScore';
import { useFormat } from '@/hooks/useStores';
import { AdviceRows } from './AdviceRows';
import { ChartPair } from './ChartPair';

const MIN_GOOD_RATIO = 0.6;

function FactorBar({ name, points, maxPoints }: HealthFactor): ReactElement {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const label = t(`health.factors.${name}`);
  const ratio = (points ?? 0) / maxPoints;
  return (
    <VStack gap="xs">
      <HStack>
        <Text variant="subtitle" style={styles.label}>
          {label}
        </Text>
        <Text variant="subtitle" color={points === 0 ? 'negative' : 'textSecondary'}>
          {points === null ? t('health.noData') : `${format.number(points, 1)}/${maxPoints}`}
        </Text>
      </HStack>
      <ProgressBar
        ratio={ratio}
        label={label}
        color={ratio >= MIN_GOOD_RATIO ? 'positive' : 'warning'}
      />
    </VStack>
  );
}

function HealthCard({ score, factors, earnedPoints, availablePoints }: HealthScore): ReactElement {
  const { t } = useTranslation('insights');
  const format = useFormat();
  const gauge = (
    <DonutChart
      slices={[{ value: score ?? 0, color: 'accent' }]}
      maxValue={MAX_SCORE}
      thickness={10}
      summary={score === null ? t('health.noScore') : t('health.summary', { score })}
    >
      <Text variant="hero" maxFontSizeMultiplier={1.1}>
        {score ?? '—'}
      </Text>
      <Text
        variant="subtitle"
        color="textSecondary"
        maxFontSizeMultiplier={1.1}
        style={styles.caption}
      >
        {t('health.title')}
      </Text>
    </DonutChart>
  );
  const points = { earned: format.number(earnedPoints, 1), available: availablePoints };

  return (
    <Card>
      <ChartPair chart={gauge}>
        <VStack>
          {factors.map((factor) => (
            <FactorBar key={factor.name} {...factor} />
          ))}
        </VStack>
      </ChartPair>
      {availablePoints < MAX_SCORE && (
        <Text variant="subtitle" color="textSecondary">
          {score === null ? t('health.empty') : t('health.rescaled', points)}
        </Text>
      )}
    </Card>
  );
}

export const HealthSection = memo(function HealthSection({ report }: { report: HealthReport }) {
  return (
    <>
      <HealthCard {...report} />
      {report.advice.length > 0 && <AdviceRows advice={report.advice} />}
    </>
  );
});

const styles = StyleSheet.create({ label: { flex: 1 }, caption: { marginTop: -6 } });
