import { useWindowDimensions } from 'react-native';

/** Below this width, in points at normal font scale, the icon leaves no room for the name. */
const MIN_WIDTH_WITH_ICON = 350;

export function useHasRoomForIcon(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_WITH_ICON;
}
