import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayTile, type DayMarks } from '@/components/schedule/DayTile';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';

const RING_WIDTH = 2;

interface DayOptionProps {
  marks: DayMarks;
  spokenLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A day tile that can be selected. The gap between tiles is part of its touch target. */
export function DayOption({
  marks,
  spokenLabel,
  isSelected,
  onPress,
}: DayOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      {isSelected && <View style={styles.ring} />}
      <DayTile marks={marks} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  day: { alignSelf: 'stretch', padding: RING_WIDTH },
  ring: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.tile + RING_WIDTH + 1,
    borderWidth: RING_WIDTH,
    borderColor: colors.text,
  },
}));
