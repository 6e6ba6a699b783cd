import { useCallback, useRef } from 'react';

/**
 * Returns `scrollViewProps` for a vertical ScrollView, and `scrollIntoView(layoutEvent)`, which
 * scrolls down just far enough to show the bottom of a child of its content.
 */
export function useScrollIntoView() {
  const scrollViewRef = useRef(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  const scrollIntoView = useCallback(({ nativeEvent: { layout } }) => {
    const minOffset = layout.y + layout.height - viewport.current.height;
    if (minOffset > viewport.current.offset) scrollViewRef.current.scrollTo({ y: minOffset });
  }, []);

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
  };
  return { scrollViewProps, scrollIntoView };
}
