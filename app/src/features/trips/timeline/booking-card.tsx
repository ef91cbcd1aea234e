import { getClockTimeParts } from '@airport/domain/time';
import {
  type CarEvent,
  formatNightCount,
  formatZonedDateTime,
  getLocalZoneAbbreviation,
  type HotelEvent,
  STEP_TITLES,
} from '@airport/domain/trips';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { QuantityText } from '../../../components/quantity-text';
import { createAccessibilityActions } from '../../../components/swipe-to-delete';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useSettings } from '../../../database/use-settings';
import { useCompactLayout } from '../../../hooks/use-compact-layout';
import { createMapsUrl } from '../../../platform/maps-url';
import { useOpenUrl } from '../../../platform/use-open-url';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { ConfirmationCode } from './confirmation-code';

interface BookingText {
  name: string;
  detail: string;
  address: string | null;
}

function describeBooking(event: HotelEvent | CarEvent, use24h: boolean): BookingText {
  if (event.kind === 'car') {
    const detail = formatZonedDateTime(event.localDateTime, event.timeZone, use24h);
    return { name: event.record.company, detail, address: event.place };
  }
  const { hotelName, address, checkIn, checkOut } = event.record;
  return { name: hotelName, detail: formatNightCount({ startDate: checkIn, endDate: checkOut }), address };
}

function CarTime({ event: { localDateTime, timeZone } }: { event: CarEvent }): ReactElement {
  const { digits, dayPeriod = '' } = getClockTimeParts(localDateTime, useSettings().use24h);
  const unit = `${dayPeriod} ${getLocalZoneAbbreviation(localDateTime, timeZone)}`.trim();
  return <QuantityText amount={digits} unit={unit} />;
}

interface BookingCardProps {
  event: HotelEvent | CarEvent;
  onEdit: () => void;
  onDelete: () => void;
}

/** One end of a hotel stay or a car rental. */
export function BookingCard({ event, onEdit, onDelete }: BookingCardProps): ReactElement {
  const { use24h } = useSettings();
  const { isStacked } = useCompactLayout();
  const openUrl = useOpenUrl();
  const { name, detail, address } = describeBooking(event, use24h);
  const { confirmation } = event.record;
  const title = STEP_TITLES[event.step];
  const hasLinks = address !== null || confirmation !== null;

  return (
    <View style={[styles.card, !hasLinks && styles.cardWithoutLinks]}>
      <Touchable
        aria-label={`${title}, ${name}, ${detail}`}
        {...createAccessibilityActions({ Delete: onDelete })}
        onPress={onEdit}
        style={styles.summary}
      >
        <View style={styles.row}>
          <Text variant="headline">{title}</Text>
          {event.kind === 'car' && <CarTime event={event} />}
        </View>
        <Text variant="caption" color="textSecondary">
          {event.kind === 'car' ? name : `${name} · ${detail}`}
        </Text>
      </Touchable>
      <View style={styles.row}>
        {address && (
          <Touchable
            role="link"
            aria-label={`Open ${address} in Maps`}
            onPress={() => openUrl(createMapsUrl({ address }))}
            style={[styles.address, isStacked && styles.stackedAddress]}
          >
            <Icon icon={MapPin} color="accent" size={15} />
            <Text
              variant="caption"
              weight="medium"
              color="accent"
              numberOfLines={2}
              style={styles.addressText}
            >
              {address}
            </Text>
          </Touchable>
        )}
        {confirmation && <ConfirmationCode code={confirmation} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingBottom: 2 },
  cardWithoutLinks: { paddingBottom: 14 },
  summary: { gap: 2, paddingTop: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  address: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  stackedAddress: { flexBasis: '100%' },
  addressText: { flex: 1 },
});
