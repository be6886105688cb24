import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LOGO_HEAT_LEVELS } from '@/constants/logo';
import { HEAT_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Logo({ cellSize = 28 }: { cellSize?: number }): ReactElement {
  const { colors } = useTheme();
  const gap = cellSize / 6;
  const cellStyle = { width: cellSize, height: cellSize, borderRadius: cellSize * 0.28 };
  return (
    <View aria-hidden style={{ gap }}>
      {LOGO_HEAT_LEVELS.map((levels, row) => (
        <View key={row} style={{ flexDirection: 'row', gap }}>
          {levels.map((level, column) => (
            <View
              key={column}
              style={[cellStyle, { backgroundColor: colors[HEAT_COLORS[level].fill] }]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
