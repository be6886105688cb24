import Flag from 'lucide-react-native/icons/flag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const TOOLS = [
  { route: 'WhichCard', icon: WandSparkles },
  { route: 'Simulator', icon: SlidersHorizontal },
  { route: 'PayoffPlan', icon: Flag },
] as const;

export function ToolTiles(): ReactElement {
  const { t } = useTranslation('debts');
  const navigation = useAppNavigation();
  return (
    <HStack align="stretch">
      {TOOLS.map(({ route, icon }) => (
        <Card key={route} onPress={() => navigation.navigate(route)} style={styles.tile}>
          <Icon icon={icon} color="accent" />
          <Text variant="subtitle" weight="medium">
            {t(`tools.${route}`)}
          </Text>
        </Card>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Each tile starts from the width of its label, so that a long word is not broken.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.group,
  },
});
