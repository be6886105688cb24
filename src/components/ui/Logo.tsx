import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LOGO_CELL_OPACITIES } from '@/constants/logo';
import { useTheme } from '@/hooks/useTheme';

export function Logo({ cellSize = 28 }: { cellSize?: number }): ReactElement {
  const { colors, isRightToLeft } = useTheme();
  // The logo is the same in every language.
  const flexDirection = isRightToLeft ? 'row-reverse' : 'row';
  const gap = cellSize / 6;
  const cellStyle = { width: cellSize, height: cellSize, borderRadius: cellSize * 0.28 };
  return (
    <View aria-hidden style={{ gap }}>
      {LOGO_CELL_OPACITIES.map((opacities, row) => (
        <View key={row} style={{ flexDirection, gap }}>
          {opacities.map((opacity, column) => (
            <View key={column} style={[cellStyle, { backgroundColor: colors.heat4, opacity }]} />
          ))}
        </View>
      ))}
    </View>
  );
}
