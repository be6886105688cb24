import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { HEAT_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function HeatScale(): ReactElement {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  return (
    <HStack aria-hidden gap="xs">
      <Text variant="caption" color="textSecondary">
        {t('legend.less')}
      </Text>
      {HEAT_COLORS.slice(1).map(({ fill }) => (
        <View key={fill} style={[styles.swatch, { backgroundColor: colors[fill] }]} />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('legend.more')}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ swatch: { width: 13, height: 13, borderRadius: 4 } });
