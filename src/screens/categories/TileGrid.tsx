import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SEVENTH_WIDTH, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';

interface TileGridProps<Value> {
  label: string;
  values: readonly Value[];
  value: string;
  tileWidth?: DimensionValue;
  onChange: (value: Value) => void;
  /** Names a tile for screen readers. */
  getTileLabel: (value: Value) => string;
  renderTile: (value: Value) => ReactElement;
}

export function TileGrid<Value extends string>({
  label,
  values,
  value,
  tileWidth = SEVENTH_WIDTH,
  onChange,
  getTileLabel,
  renderTile,
}: TileGridProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((tileValue) => (
        <Touchable
          key={tileValue}
          role="radio"
          aria-label={getTileLabel(tileValue)}
          aria-checked={tileValue === value}
          onPress={() => onChange(tileValue)}
          style={[styles.tile, { width: tileWidth }, tileValue === value && styles.selected]}
        >
          {renderTile(tileValue)}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tile: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  selected: { borderWidth: 1.5, borderColor: colors.text, backgroundColor: colors.surfaceRaised },
}));
