import { useCallback, useRef, type RefObject } from 'react';
import {
  useWindowDimensions,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface ScrollIntoView {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  targetRef: RefObject<View | null>;
  scrollIntoView: () => void;
}

/** Scrolls just far enough to bring the top `visibleHeight` points of the target onto the screen. */
export function useScrollIntoView(visibleHeight: number): ScrollIntoView {
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const targetRef = useRef<View>(null);
  const offsetRef = useRef(0);

  const scrollIntoView = useCallback(() => {
    targetRef.current?.measureInWindow((_x, targetTop) => {
      const hiddenHeight = targetTop + visibleHeight - windowHeight;
      if (hiddenHeight > 0)
        scrollViewRef.current?.scrollTo({ y: offsetRef.current + hiddenHeight });
    });
  }, [visibleHeight, windowHeight]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll(event) {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      },
    },
    targetRef,
    scrollIntoView,
  };
}
