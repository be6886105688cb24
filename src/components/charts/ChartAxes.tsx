import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { AmountTick } from './amountScale';

const LABEL_HEIGHT = 24;
const MAX_LABEL_SCALE = 1.3;
const MEAN_CHARACTER_WIDTH = 6.2;

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="micro"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {label}
    </Text>
  );
}

interface AnchorProps {
  /** 0 at the start edge and 1 at the end edge. */
  ratio: number;
  children: ReactNode;
}

/** Positions its child over a point of the x axis without letting it leave the plot. */
export function Anchor({ ratio, children }: AnchorProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: ratio }} />
      {children}
      <View style={{ flexGrow: 1 - ratio }} />
    </View>
  );
}

export function AmountAxis({ ticks }: { ticks: readonly AmountTick[] }): ReactElement {
  return (
    <View style={styles.amountAxis}>
      {ticks.map(({ y, label }) => (
        <View key={y} style={[styles.overlappingLabel, { top: y - LABEL_HEIGHT / 2 }]}>
          <AxisLabel label={label} />
        </View>
      ))}
    </View>
  );
}

interface PointTick {
  ratio: number;
  label: string;
}

/** The x axis of a line chart. */
export function PointAxis({ ticks }: { ticks: readonly PointTick[] }): ReactElement {
  return (
    <View style={styles.pointAxis}>
      {ticks.map(({ ratio, label }) => (
        <View key={ratio} style={styles.overlappingLabel}>
          <Anchor ratio={ratio}>
            <AxisLabel label={label} />
          </Anchor>
        </View>
      ))}
    </View>
  );
}

/** The x axis of a bar chart. If the longest label is wider than a band, every second is left out. */
export function BandAxis({ labels }: { labels: readonly string[] }): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const maxLabelLength = Math.max(...labels.map(({ length }) => length));
  const step = maxLabelLength * MEAN_CHARACTER_WIDTH * fontScale > width / labels.length ? 2 : 1;
  return (
    <View style={styles.row} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {labels.map((label, index) => (
        <View key={index} style={styles.band}>
          {(labels.length - 1 - index) % step === 0 && (
            <View style={styles.bandLabel}>
              <AxisLabel label={label} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  amountAxis: { paddingStart: SPACING.sm },
  pointAxis: { height: LABEL_HEIGHT },
  // Unlike an absolute position, a negative margin lets the widest label size its axis.
  overlappingLabel: { height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT, justifyContent: 'center' },
  band: { flex: 1, height: LABEL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bandLabel: { width: '200%', alignItems: 'center' },
});
