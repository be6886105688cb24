import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayTile, type DayMarks } from '@/components/schedule/DayTile';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useFormat, useSetting } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';

const SAMPLE_AMOUNT = 240_00;
const FREE_DAY: DayMarks = { dayOfMonth: 15, status: 'free', heatLevel: 0 };

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const totalText = useFormat().compactAmount(SAMPLE_AMOUNT, useSetting('homeCurrency'));
  const dueDay: DayMarks = { ...FREE_DAY, status: 'confirmed', heatLevel: 2, totalText };
  const samples: [string, DayMarks][] = [
    [t('legend.confirmed'), dueDay],
    [t('legend.estimated'), { ...dueDay, status: 'estimated' }],
    [t('common:status.overdue'), { ...dueDay, status: 'overdue' }],
    [t('legend.paid'), { ...FREE_DAY, status: 'paid' }],
    [t('legend.uncounted'), { ...FREE_DAY, status: 'confirmed' }],
    [t('legend.shifted'), { ...FREE_DAY, hasShift: true }],
    [t('legend.milestone'), { ...FREE_DAY, hasMilestone: true }],
    [t('milestones.payday'), { ...FREE_DAY, hasPayday: true }],
    [t('cash.belowZero'), { ...dueDay, hasShortfall: true }],
    [t('common:relative.today'), { ...FREE_DAY, isToday: true }],
  ];

  return (
    <Sheet title={t('legend.title')} onClose={onClose}>
      <Footnote>{t('legend.heat')}</Footnote>
      <Card style={styles.samples}>
        {samples.map(([label, marks]) => (
          <HStack key={label} gap="lg">
            <View aria-hidden style={styles.tile}>
              {marks.status === 'free' && <View style={styles.outline} />}
              <DayTile marks={marks} />
            </View>
            <Text style={styles.label}>{label}</Text>
          </HStack>
        ))}
      </Card>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  samples: { gap: SPACING.sm },
  tile: { width: TOUCH_TARGET },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
}));
