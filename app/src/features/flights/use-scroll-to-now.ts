import { useScrollToTop } from '@react-navigation/native';
import { type RefObject, useRef } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

import type { BoardItem } from './board-items';

interface ScrollToNow {
  listProps: Pick<ScrollViewProps, 'onContentSizeChange' | 'onScroll' | 'onScrollBeginDrag'> & {
    ref: RefObject<FlatList<BoardItem> | null>;
  };
  /** Call with the offset that shows the "now" marker, whenever it changes. */
  setNowOffset: (offset: number) => void;
}

/** Keeps the board at the "now" marker until the user drags it. A press on the selected tab returns there. */
export function useScrollToNow(): ScrollToNow {
  const listRef = useRef<FlatList<BoardItem>>(null);
  const nowOffsetRef = useRef(0);
  const hasUserDraggedRef = useRef(false);
  // A scroll view ignores a request that precedes its content's layout, so it is repeated until a scroll event.
  const isScrollPendingRef = useRef(false);

  function scrollToNow(isAnimated: boolean): void {
    listRef.current?.scrollToOffset({ offset: nowOffsetRef.current, animated: isAnimated });
  }

  useScrollToTop(useRef({ scrollToTop: () => scrollToNow(true) }));

  return {
    setNowOffset(offset) {
      nowOffsetRef.current = offset;
      if (hasUserDraggedRef.current) return;
      isScrollPendingRef.current = true;
      scrollToNow(false);
    },
    listProps: {
      ref: listRef,
      onContentSizeChange() {
        if (isScrollPendingRef.current) scrollToNow(false);
      },
      onScroll() {
        isScrollPendingRef.current = false;
      },
      onScrollBeginDrag() {
        hasUserDraggedRef.current = true;
      },
    },
  };
}
