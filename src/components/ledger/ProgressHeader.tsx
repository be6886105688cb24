import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useStores';
import type { IconAppearance } from './categoryAppearance';

interface ProgressHeaderProps extends IconAppearance {
  title: string;
  subtitle: string;
  ratio: number;
}

/** The lines above a goal's or a budget's bar. The subtitle, with two amounts, gets the full width. */
export function ProgressHeader({
  icon,
  iconColor,
  title,
  subtitle,
  ratio,
}: ProgressHeaderProps): ReactElement {
  const format = useFormat();
  return (
    <HStack gap="md">
      <IconTile icon={icon} color={iconColor} />
      <VStack gap="none" isFlexible>
        <HStack align="flex-start">
          <Text weight="medium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text weight="medium">{format.percent(ratio)}</Text>
        </HStack>
        <Text variant="subtitle" color="textSecondary">
          {subtitle}
        </Text>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
