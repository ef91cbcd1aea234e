import type { PackingItem } from '@airport/domain/packing';
import { type RefObject, useCallback, useRef } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

/** Rows differ in height, so the list has to render every row that it scrolls past. */
const MAX_SCROLLED_ROW_COUNT = 40;

interface ScrollToEnd {
  listProps: { ref: RefObject<FlatList<PackingItem> | null> } & Pick<
    FlatListProps<PackingItem>,
    | 'onContentSizeChange'
    | 'onEndReached'
    | 'onEndReachedThreshold'
    | 'onScrollBeginDrag'
    | 'onViewableItemsChanged'
  >;
  /** Scrolls once the list has grown to `rowCount` rows. Returns false, and does not scroll, if the end is too far. */
  requestScrollToEnd: (rowCount: number) => boolean;
}

export function useScrollToEnd(): ScrollToEnd {
  const listRef = useRef<FlatList<PackingItem>>(null);
  const isScrollPendingRef = useRef(false);
  const lastVisibleIndexRef = useRef(0);

  // FlatList requires a stable identity for this callback.
  const storeLastVisibleIndex = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    lastVisibleIndexRef.current = viewableItems.at(-1)?.index ?? 0;
  }, []);

  function requestScrollToEnd(rowCount: number): boolean {
    isScrollPendingRef.current = rowCount - lastVisibleIndexRef.current <= MAX_SCROLLED_ROW_COUNT;
    return isScrollPendingRef.current;
  }

  // A virtualized list grows in batches, so this repeats until the end is reached or the user scrolls.
  function continuePendingScroll(_contentWidth: number, contentHeight: number): void {
    if (isScrollPendingRef.current) listRef.current?.scrollToOffset({ offset: contentHeight });
  }

  function cancelPendingScroll(): void {
    isScrollPendingRef.current = false;
  }

  return {
    requestScrollToEnd,
    listProps: {
      ref: listRef,
      onContentSizeChange: continuePendingScroll,
      onEndReached: cancelPendingScroll,
      onEndReachedThreshold: 0.1,
      onScrollBeginDrag: cancelPendingScroll,
      onViewableItemsChanged: storeLastVisibleIndex,
    },
  };
}
