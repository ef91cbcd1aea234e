import type { TimelineEvent } from '@airport/domain/trips';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/icon';
import { SectionHeader } from '../../../components/section-header';
import { SwipeToDelete } from '../../../components/swipe-to-delete';
import { useCompactLayout } from '../../../hooks/use-compact-layout';
import { TONE_COLORS } from '../../../theme/colors';
import { radii, shadows, spacing } from '../../../theme/metrics';
import { createStyleHook, useTheme } from '../../../theme/theme';
import { ITEM_KINDS } from '../item-kinds';
import { useItemActions } from '../trip-hooks';
import { BookingCard } from './booking-card';
import { FlightCard } from './flight-card';
import { LayoverNotice } from './layover-notice';

const MARKER_SIZE = 34;

interface TimelineRowProps {
  event: TimelineEvent;
  /** Present on the first event of a day. */
  dayHeading?: string;
  isLastOfDay: boolean;
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps): ReactElement {
  const { event, dayHeading, isLastOfDay } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow } = useCompactLayout();
  const { editItem, deleteItem } = useItemActions(event);
  const { icon, tone } = ITEM_KINDS[event.kind];
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <>
      {event.kind === 'flight' && event.inbound && (
        <View style={[styles.layover, !isNarrow && styles.indented]}>
          <LayoverNotice inbound={event.inbound} outbound={event.record} />
        </View>
      )}
      {dayHeading && (
        <View style={styles.dayHeading}>
          <SectionHeader title={dayHeading} />
        </View>
      )}
      <View style={styles.row}>
        {!isNarrow && (
          <View style={styles.markerColumn}>
            <View style={[styles.marker, { backgroundColor: colors[background] }]}>
              <Icon icon={icon} color={foreground} size={17} />
            </View>
            {!isLastOfDay && <View style={styles.connector} />}
          </View>
        )}
        <View style={styles.card}>
          <SwipeToDelete onDelete={deleteItem}>
            {event.kind === 'flight' ? (
              <FlightCard segment={event.record} onEdit={editItem} onDelete={deleteItem} />
            ) : (
              <BookingCard event={event} onEdit={editItem} onDelete={deleteItem} />
            )}
          </SwipeToDelete>
        </View>
      </View>
    </>
  );
});

const useStyles = createStyleHook((colors) => ({
  dayHeading: { paddingBottom: spacing.sm },
  layover: { paddingBottom: spacing.md },
  indented: { paddingLeft: MARKER_SIZE + spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  card: {
    flex: 1,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    boxShadow: shadows.card,
  },
}));
