import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { StatusBadge } from '@/components/notices/StatusBadge';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { HEAT_COLORS, SPACING } from '@/constants/theme';
import { useSetting } from '@/hooks/useStores';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

const DRAWING_SIZE = { width: 350, height: 340 };
const SAMPLE_BALANCE = 125_000;
const SAMPLE_UTILIZATION = 0.25;
const SAMPLE_HEAT_LEVELS = [
  [0, 1, 0, 0, 2, 0, 0],
  [0, 0, 3, 0, 1, 4, 0],
  [0, 2, 0, 1, 0, 0, 0],
  [0, 0, 1, 0, 3, 0, 0],
] as const;

/** A month of heat behind a tilted sample card. It shrinks to the space that the text leaves. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('onboarding');
  const [scale, setScale] = useState(0);

  function fitDrawing({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(1, layout.width / DRAWING_SIZE.width, layout.height / DRAWING_SIZE.height));
  }

  return (
    <View aria-hidden onLayout={fitDrawing} style={styles.container}>
      <View style={[styles.drawing, { transform: [{ scale }] }]}>
        <Card style={styles.month}>
          {SAMPLE_HEAT_LEVELS.map((levels, row) => (
            <View key={row} style={styles.week}>
              {levels.map((level, column) => (
                <View
                  key={column}
                  style={[styles.day, { backgroundColor: colors[HEAT_COLORS[level].fill] }]}
                />
              ))}
            </View>
          ))}
        </Card>
        <Card tint="accent" style={styles.card}>
          <HStack justify="space-between">
            <Text weight="medium">{t('sampleCard')}</Text>
            <StatusBadge status="paid" />
          </HStack>
          <Amount variant="hero" amount={SAMPLE_BALANCE} currency={useSetting('homeCurrency')} />
          <ProgressBar ratio={SAMPLE_UTILIZATION} label={t('sampleCard')} color="positive" />
        </Card>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, minHeight: 110, alignItems: 'center', justifyContent: 'center' },
  drawing: { ...DRAWING_SIZE, position: 'absolute', justifyContent: 'center' },
  month: { width: '84%', gap: 6, alignSelf: 'flex-end', transform: [{ rotate: '4deg' }] },
  week: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, aspectRatio: 1, borderRadius: 9 },
  card: {
    width: '80%',
    marginTop: -44,
    marginStart: SPACING.xs,
    transform: [{ rotate: '-5deg' }],
    boxShadow: `0 18px 36px ${colors.shadow}`,
  },
}));
