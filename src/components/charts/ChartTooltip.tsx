import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';
import { Anchor } from './ChartAxes';

export interface Tooltip {
  /** The position on the x axis, from 0 to 1. */
  ratio: number;
  title: string;
  values: readonly { label: string; text: string }[];
}

/** One value shares the title's line. Several values get a line each, with their labels. */
export function ChartTooltip({ ratio, title, values }: Tooltip): ReactElement {
  const styles = useStyles();
  const isSingleLine = values.length === 1;
  return (
    <View style={styles.overlay}>
      <Anchor ratio={ratio}>
        <View style={styles.bubble}>
          <Text variant="caption" weight="semibold" color="background" numberOfLines={1}>
            {isSingleLine ? `${values[0]?.text} · ${title}` : title}
          </Text>
          {!isSingleLine &&
            values.map(({ label, text }, index) => (
              <View key={index} style={styles.value}>
                <Text variant="caption" color="background" numberOfLines={1} style={styles.label}>
                  {label}
                </Text>
                <Text variant="caption" weight="semibold" color="background">
                  {text}
                </Text>
              </View>
            ))}
        </View>
      </Anchor>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: { position: 'absolute', top: -SPACING.md, start: 0, end: 0, pointerEvents: 'none' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: 14,
    backgroundColor: colors.text,
  },
  value: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  label: { flexShrink: 1 },
}));
