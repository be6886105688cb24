import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function EmptyChart({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color="gray" size={48} />
      <Text variant="subtitle" color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
});
