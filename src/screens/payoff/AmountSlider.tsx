import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import type { MinorUnits } from '@/domain/money';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const STEP_COUNT = 100;
const STEPS_PER_ACCESSIBILITY_ACTION = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AmountSliderProps {
  label: string;
  amount: MinorUnits;
  maxAmount: MinorUnits;
  onChange: (amount: MinorUnits) => void;
}

export function AmountSlider({
  label,
  amount,
  maxAmount,
  onChange,
}: AmountSliderProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const stepAmount = maxAmount / STEP_COUNT;
  const step = Math.min(STEP_COUNT, Math.round(amount / stepAmount));

  function selectStep(value: number): void {
    const nextStep = Math.min(STEP_COUNT, Math.max(0, Math.round(value)));
    // The slider also reports a position that it was given, which must not round a typed amount.
    if (nextStep !== step) onChange(nextStep * stepAmount);
  }

  // The wrapper speaks the amount, or its mask, where the slider would speak a percentage.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={STEP_COUNT}
      aria-valuenow={step}
      aria-valuetext={format.amount(amount, currency)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        selectStep(step + (actionName === 'increment' ? 1 : -1) * STEPS_PER_ACCESSIBILITY_ACTION)
      }
    >
      <View aria-hidden>
        <Slider
          value={step}
          maximumValue={STEP_COUNT}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.switchTrack}
          thumbTintColor={colors.accent}
          onValueChange={selectStep}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
