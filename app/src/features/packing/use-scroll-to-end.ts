import type { PackingItem } from '@airport/domain/packing';
import { type RefObject, useCallback, useRef } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

/** Rows differ in height, so the list has to render every row that it scrolls past. */
const MAX_SCROLLED_ROW_COUNT = 40;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 95 };

interface ScrollToEnd {
  listProps: { ref: RefObject<FlatList<PackingItem> | null> } & Pick<
    FlatListProps<PackingItem>,
    'onContentSizeChange' | 'viewabilityConfig' | 'onScrollBeginDrag' | 'onViewableItemsChanged'
  >;
  /** Scrolls once the list has grown to `rowCount` rows. Returns false, and does not scroll, if the end is too far. */
  requestScrollToEnd: (rowCount: number) => boolean;
}

export function useScrollToEnd(): ScrollToEnd {
  const listRef = useRef<FlatList<PackingItem>>(null);
  const targetIndexRef = useRef<number>(undefined);
  const lastVisibleIndexRef = useRef(0);

  // FlatList requires a stable identity for this callback.
  const trackVisibleRows = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    lastVisibleIndexRef.current = viewableItems.at(-1)?.index ?? 0;
    if (lastVisibleIndexRef.current === targetIndexRef.current) targetIndexRef.current = undefined;
  }, []);

  function requestScrollToEnd(rowCount: number): boolean {
    const isEndNear = rowCount - lastVisibleIndexRef.current <= MAX_SCROLLED_ROW_COUNT;
    targetIndexRef.current = isEndNear ? rowCount - 1 : undefined;
    return isEndNear;
  }

  // A virtualized list grows in batches, so this repeats until the last row is visible or the user scrolls.
  function continuePendingScroll(_contentWidth: number, contentHeight: number): void {
    if (targetIndexRef.current !== undefined) listRef.current?.scrollToOffset({ offset: contentHeight });
  }

  function cancelPendingScroll(): void {
    targetIndexRef.current = undefined;
  }

  return {
    requestScrollToEnd,
    listProps: {
      ref: listRef,
      onContentSizeChange: continuePendingScroll,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onScrollBeginDrag: cancelPendingScroll,
      onViewableItemsChanged: trackVisibleRows,
    },
  };
}
