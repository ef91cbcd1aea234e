import type { Flight } from '@airport/domain/flights';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { GroupedRow } from '../../components/card';
import { FlightRow } from '../../components/flights/flight-row';
import { getBoardStatusLabel, type StatusContext } from '../../components/flights/flight-status-label';
import { RefreshControl } from '../../components/refresh-control';
import { KEYBOARD_SCROLL_PROPS } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { type BoardItem, createBoardItems } from './board-items';
import { NowMarker } from './now-marker';
import { useScrollToNow } from './use-scroll-to-now';

/** One row's height, so that the latest past flight stays visible above the marker. */
const PAST_ROW_PREVIEW_HEIGHT = 72;

interface BoardListProps {
  flights: Flight[];
  statusContext: StatusContext;
  /** False for search results, which are read from the top. */
  opensAtNow: boolean;
  /** Shown where the list opens, and scrolls with it. */
  notice?: ReactElement;
  onOpenFlight: (flightId: string) => void;
  onRefresh: () => Promise<void>;
}

export function BoardList({
  flights,
  statusContext,
  opensAtNow,
  notice,
  onOpenFlight,
  onRefresh,
}: BoardListProps): ReactElement {
  const { listProps, setNowOffset } = useScrollToNow();
  const { isStacked } = useCompactLayout();
  const { pastItems, upcomingItems } = createBoardItems(flights, statusContext.nowMs);
  const previewHeight = isStacked ? 0 : PAST_ROW_PREVIEW_HEIGHT;
  const noticeView = notice && <View style={styles.notice}>{notice}</View>;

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

  // The margins are on a wrapper, because a list with a RefreshControl can apply its own style twice.
  return (
    <View style={[styles.frame, pastItems.length > 0 && styles.roundedFrame]}>
      <FlatList
        testID="board-list"
        data={upcomingItems}
        keyExtractor={(item) => item.key}
        renderItem={({ item, index }) => renderItem(item, index)}
        // Past flights form the header, whose measured height locates the marker at any text size.
        ListHeaderComponent={
          <>
            {!opensAtNow && noticeView}
            <View
              testID="past-flights"
              onLayout={({ nativeEvent }) => {
                if (opensAtNow) setNowOffset(Math.max(0, nativeEvent.layout.height - previewHeight));
              }}
            >
              {pastItems.map(renderItem)}
            </View>
            <NowMarker nowMs={statusContext.nowMs} isFirst={pastItems.length === 0} />
            {opensAtNow && noticeView}
          </>
        }
        refreshControl={<RefreshControl onRefresh={onRefresh} />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        {...listProps}
        {...KEYBOARD_SCROLL_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: SCREEN_MARGIN },
  // The list opens in the middle of the past flights' card, which would otherwise have a square top edge.
  roundedFrame: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, overflow: 'hidden' },
  notice: { paddingBottom: spacing.md },
  content: { paddingBottom: spacing.xl },
  dayHeader: { paddingVertical: spacing.sm },
  firstDayHeader: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
});
