import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <VStack style={styles.heading}>
      <Text role="heading" variant="figure" weight="semibold">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
