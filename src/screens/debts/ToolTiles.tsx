import Flag from 'lucide-react-native/icons/flag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipBar } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const TOOLS = [
  { route: 'WhichCard', icon: WandSparkles },
  { route: 'Simulator', icon: SlidersHorizontal },
  { route: 'PayoffPlan', icon: Flag },
] as const;

/** The tiles share the width, and scroll sideways when their labels need more. */
export const ToolTiles = memo(function ToolTiles() {
  const { t } = useTranslation('debts');
  const navigation = useAppNavigation();
  const gapWidth = 2 * SPACING.gutter + (TOOLS.length - 1) * SPACING.sm;
  const minWidth = (useWindowDimensions().width - gapWidth) / TOOLS.length;
  return (
    <ChipBar>
      {TOOLS.map(({ route, icon }) => (
        <Card
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, { minWidth }]}
        >
          <Icon icon={icon} color="accent" />
          <Text variant="subtitle" weight="medium">
            {t(`tools.${route}`)}
          </Text>
        </Card>
      ))}
    </ChipBar>
  );
});

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.group },
});
