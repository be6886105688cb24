import Flag from 'lucide-react-native/icons/flag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';

const TOOLS = [
  { route: 'WhichCard', icon: WandSparkles },
  { route: 'Simulator', icon: SlidersHorizontal },
  { route: 'PayoffPlan', icon: Flag },
] as const;

export const ToolTiles = memo(function ToolTiles() {
  const { t } = useTranslation('debts');
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  return (
    <HStack align="stretch" wraps>
      {TOOLS.map(({ route, icon }) => (
        <Card
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, isNarrow && styles.narrowTile]}
        >
          <Icon icon={icon} color="accent" />
          <Text variant={isNarrow ? 'caption' : 'subtitle'} weight="medium">
            {t(`tools.${route}`)}
          </Text>
        </Card>
      ))}
    </HStack>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.group,
  },
  narrowTile: { alignItems: 'center', paddingHorizontal: 6 },
});
