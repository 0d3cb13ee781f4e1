import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this share of its height from the end, the list follows new messages. */
const BOTTOM_THRESHOLD = 0.3;
/** Within this distance from the end, it also follows a row that grows and the keyboard. */
const ANCHOR_DISTANCE = 16;
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  animateAutoScrollToBottom: false,
};

/** Keeps a list at its end until the user scrolls up. Spread `listProps` on the `FlashList`. */
export function useBottomAnchor<Row>(listRef: RefObject<FlashListRef<Row> | null>) {
  const [isAtBottom, setIsAtBottom] = useState(true);
  const isAnchored = useRef(true);
  const metrics = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    const previousOffset = metrics.current.offset;
    const { offset, contentHeight, viewportHeight } = Object.assign(metrics.current, changes);
    const distanceToEnd = contentHeight - offset - viewportHeight;
    isAnchored.current =
      distanceToEnd <= ANCHOR_DISTANCE || (isAnchored.current && offset >= previousOffset);
    setIsAtBottom(isAnchored.current || distanceToEnd <= viewportHeight * BOTTOM_THRESHOLD);
  }

  function handleResize(changes: Partial<typeof metrics.current>) {
    updateMetrics(changes);
    if (isAnchored.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  const listProps = {
    maintainVisibleContentPosition: SCROLL_BEHAVIOR,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      updateMetrics({
        offset: nativeEvent.contentOffset.y,
        contentHeight: nativeEvent.contentSize.height,
        viewportHeight: nativeEvent.layoutMeasurement.height,
      }),
    onContentSizeChange: (_width: number, contentHeight: number) => handleResize({ contentHeight }),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      handleResize({ viewportHeight: nativeEvent.layout.height }),
  };
  return { isAtBottom, listProps };
}
