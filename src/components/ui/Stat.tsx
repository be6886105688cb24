import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';

interface StatProps {
  label: string;
  /** A string, or an element such as an `Amount`. */
  children: ReactNode;
  align?: 'flex-start' | 'center' | 'flex-end';
}

/** A figure under its caption. */
export function Stat({ label, children, align = 'flex-start' }: StatProps): ReactElement {
  return (
    <View accessible style={[styles.stat, { alignItems: align }]}>
      <Text variant="subtitle" color="textSecondary">
        {label}
      </Text>
      {isValidElement(children) ? children : <Text weight="medium">{children}</Text>}
    </View>
  );
}

/** Spreads stats across a card, and wraps them when they do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, gap: 2, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
