import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="subtitle" weight="medium" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  footnote?: string;
}

export function Section({ children, footnote, ...headerProps }: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>
        {children}
        {footnote !== undefined && <Footnote>{footnote}</Footnote>}
      </View>
    </View>
  );
}

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="subtitle" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  content: { gap: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs },
});
