import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { RADII, SPRINGS } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const travel = useTheme().isRightToLeft ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? travel : 0, SPRINGS.press) }],
  }));

  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { width: 48, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.switchThumb },
}));
