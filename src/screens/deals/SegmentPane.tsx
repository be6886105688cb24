import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SegmentPaneProps {
  isSelected: boolean;
  children: ReactNode;
}

/**
 * Mounts `children` after the frame that first selects the pane. They then stay mounted, so that
 * their search, filters and scroll position survive a visit to another segment.
 */
export function SegmentPane({ isSelected, children }: SegmentPaneProps): ReactElement {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  const isMounted = useDeferredValue(wasSelected);
  return (
    <View
      collapsable={false}
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}
    >
      {isMounted && children}
    </View>
  );
}

// `display: 'none'` would remove the native scroll view, and its offset with it.
const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
