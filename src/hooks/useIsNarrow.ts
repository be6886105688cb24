import { useWindowDimensions } from 'react-native';

/** In points at the normal font scale. */
const MIN_REGULAR_WIDTH = 360;

/** Returns true on a small phone or with large text, where a row has no room for its icon. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
