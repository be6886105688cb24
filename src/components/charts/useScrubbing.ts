import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;

interface Scrubbing {
  gesture: ComposedGesture;
  /** The x value under the finger, or the one last tapped. */
  selectedX: number | null;
}

/**
 * A drag shows values until the finger lifts, and a tap pins one until the next tap. `findX` maps a
 * position from 0 (start edge) to 1 (end edge) to the nearest x value.
 */
export function useScrubbing(width: number, findX: (ratio: number) => number): Scrubbing {
  const { isRightToLeft } = useTheme();
  const [selectedX, setSelectedX] = useState<number | null>(null);

  function findTouchedX(touchOffset: number): number {
    const ratio = Math.min(1, Math.max(0, touchOffset / width));
    return findX(isRightToLeft ? 1 - ratio : ratio);
  }

  function selectX(x: number): void {
    if (x !== selectedX) playSelectionHaptic();
    setSelectedX(x);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate((event) => selectX(findTouchedX(event.x)))
    .onEnd(() => setSelectedX(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_DISTANCE)
    .onEnd((event) => {
      const x = findTouchedX(event.x);
      if (x === selectedX) setSelectedX(null);
      else selectX(x);
    });

  return { gesture: Gesture.Race(pan, tap), selectedX };
}
