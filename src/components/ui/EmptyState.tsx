import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import type { LabeledAction } from './Section';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={iconColor} size={72} />
      <Text role="heading" variant="title" isCentered style={styles.spaced}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} isCompact style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingVertical: 32, paddingHorizontal: SPACING.sm },
  spaced: { marginTop: SPACING.md },
  button: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
  message: { maxWidth: 300 },
});
