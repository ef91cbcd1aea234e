import type { Flight } from '@airport/domain/flights';
import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GroupedRow } from '../../components/card';
import { FlightRow, getBoardStatusLabel } from '../../components/flights/flight-row';
import type { StatusContext } from '../../components/flights/flight-status-label';
import { RefreshControl } from '../../components/refresh-control';
import { KEYBOARD_SCROLL_PROPS } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { type BoardItem, createBoardItems } from './board-items';
import { NowMarker } from './now-marker';

/** One row's height, so that the latest past flight stays visible above the marker. */
const PAST_ROW_PREVIEW_HEIGHT = 72;

interface BoardListProps {
  flights: Flight[];
  statusContext: StatusContext;
  /** False for search results, which are read from the top. */
  opensAtNow: boolean;
  onOpenFlight: (flightId: string) => void;
  onRefresh: () => Promise<void>;
}

export function BoardList({
  flights,
  statusContext,
  opensAtNow,
  onOpenFlight,
  onRefresh,
}: BoardListProps): ReactElement {
  const listRef = useRef<FlatList<BoardItem>>(null);
  const pastHeightRef = useRef(0);
  const hasUserScrolledRef = useRef(false);
  const { pastItems, upcomingItems } = createBoardItems(flights, statusContext.nowMs);

  // Runs on every layout change until the user takes over, since the cached board is replaced just after opening.
  function scrollToNow(): void {
    if (!opensAtNow || hasUserScrolledRef.current) return;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, pastHeightRef.current - PAST_ROW_PREVIEW_HEIGHT),
      animated: false,
    });
  }

  function renderItem(item: BoardItem, index: number): ReactElement {
    if (item.kind === 'day') {
      return (
        <View key={item.key} style={index === 0 ? styles.firstDayHeader : styles.dayHeader}>
          <SectionHeader title={item.heading} />
        </View>
      );
    }
    return (
      <GroupedRow key={item.key} isFirst={item.isFirst} isLast={item.isLast}>
        <FlightRow
          flight={item.flight}
          {...getBoardStatusLabel(item.flight, statusContext)}
          onPress={onOpenFlight}
        />
      </GroupedRow>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="board-list"
      data={upcomingItems}
      keyExtractor={(item) => item.key}
      renderItem={({ item, index }) => renderItem(item, index)}
      // Past flights form the header, whose measured height locates the marker at any text size.
      ListHeaderComponent={
        <>
          <View
            onLayout={(event) => {
              pastHeightRef.current = event.nativeEvent.layout.height;
              scrollToNow();
            }}
          >
            {pastItems.map(renderItem)}
          </View>
          <NowMarker nowMs={statusContext.nowMs} isFirst={pastItems.length === 0} />
        </>
      }
      onContentSizeChange={scrollToNow}
      onScroll={(event) => {
        const anchorOffset = Math.max(0, pastHeightRef.current - PAST_ROW_PREVIEW_HEIGHT);
        if (event.nativeEvent.contentOffset.y > anchorOffset + 1) hasUserScrolledRef.current = true;
      }}
      onScrollBeginDrag={() => {
        hasUserScrolledRef.current = true;
      }}
      refreshControl={<RefreshControl onRefresh={onRefresh} />}
      showsVerticalScrollIndicator={false}
      style={[styles.list, pastItems.length > 0 && styles.roundedList]}
      contentContainerStyle={styles.content}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: SCREEN_MARGIN },
  // The list opens in the middle of the past flights' card, which would otherwise have a square top edge.
  roundedList: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  content: { paddingBottom: spacing.xl },
  dayHeader: { paddingVertical: spacing.sm },
  firstDayHeader: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
});
