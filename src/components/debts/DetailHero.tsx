import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

interface DetailHeroProps {
  tint: ColorName;
  /** Names `figure`. */
  label: string;
  badge?: ReactNode;
  figure: ReactNode;
  children?: ReactNode;
  /** Buttons that share the last line. A `false` entry is skipped. */
  actions?: readonly (ButtonProps | false)[];
}

/** The card at the top of an item's screen: its main figure, its status and its main actions. */
export function DetailHero(props: DetailHeroProps): ReactElement {
  const { tint, label, badge, figure, children, actions = [] } = props;
  const buttons = actions.filter((action) => action !== false);
  return (
    <Card tint={tint}>
      <VStack gap="none">
        <HStack justify="space-between" wraps>
          <Text variant="subtitle" color="textSecondary">
            {label}
          </Text>
          {badge}
        </HStack>
        {figure}
      </VStack>
      {children}
      {buttons.length > 0 && (
        <HStack wraps>
          {buttons.map((button) => (
            <Button {...button} key={button.label} isCompact style={styles.button} />
          ))}
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
