import Info from 'lucide-react-native/icons/info';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { IsoDate } from '@/domain/dates';
import { useToday } from '@/hooks/useStores';
import { HeatScale } from './HeatScale';
import { LegendSheet } from './LegendSheet';

/** The Today button, and the heat scale that opens the legend. */
export const MonthFooter = memo(function MonthFooter({
  onShowDate,
}: {
  onShowDate: (date: IsoDate) => void;
}) {
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();
  const [isLegendOpen, setIsLegendOpen] = useState(false);

  return (
    <HStack justify="space-between" gap="none" wraps>
      <Touchable onPress={() => onShowDate(today)} style={styles.button}>
        <Text variant="subtitle" weight="semibold" color="accent">
          {t('common:relative.today')}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('legend.title')}
        onPress={() => setIsLegendOpen(true)}
        style={styles.button}
      >
        <HeatScale />
        <Icon icon={Info} color="textSecondary" size={15} />
      </Touchable>
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </HStack>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
