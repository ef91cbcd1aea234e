import { HOME_AIRPORT } from '@airport/domain/airports';
import { getLeaveByMs, isFlightExpired } from '@airport/domain/flights';
import { convertToLocalDateTime, formatClockTime } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery, useDatabaseWrite } from '../../database/database-hooks';
import { setAirportTravelMinutes, setTripFollowed } from '../../database/follow-repository';
import { listTripFlights, type TripFlight } from '../../database/saved-flight-repository';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { hasLeaveByTime } from '../../notifications/reminders';
import { spacing } from '../../theme/metrics';
import { RowGroup } from '../card';
import { StepperRow } from '../stepper-row';
import { Text } from '../text';
import { FollowSwitch } from './follow-switch';
import { RemindersRow } from './reminders-row';

const TRAVEL_MINUTES_RANGE = { min: 15, max: 240, step: 15 };

function AirportTravelRow({ tripFlight: { trip, departureMs } }: { tripFlight: TripFlight }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { use24h } = useSettings();
  const leaveBy = convertToLocalDateTime(
    getLeaveByMs(departureMs, trip.airportTravelMinutes),
    HOME_AIRPORT.tz,
  );
  return (
    <View>
      <StepperRow
        {...TRAVEL_MINUTES_RANGE}
        title="Time to airport"
        value={trip.airportTravelMinutes}
        // Minutes keep the width steady, so the buttons do not move between taps.
        valueText={`${trip.airportTravelMinutes} min`}
        onChange={(minutes) =>
          writeDatabase((database) => setAirportTravelMinutes(database, trip.id, minutes))
        }
      />
      <Text variant="caption" color="textSecondary" style={styles.explanation}>
        <Text variant="caption" weight="semibold">{`Leave by ${formatClockTime(leaveBy, use24h)}`}</Text>
        {' to be there 3 hours early. From St.\u00a0John, allow about 2 hours.'}
      </Text>
    </View>
  );
}

/** A trip's Follow switch, its reminders and its travel time. Renders nothing once its flights are over. */
export function TripAlertsCard({ tripId }: { tripId: string }): ReactElement | null {
  const writeDatabase = useDatabaseWrite();
  const nowMs = useNowMs();
  const tripFlights = useDatabaseQuery(['tripFlights'], listTripFlights).filter(
    ({ trip, leg }) => trip.id === tripId && !isFlightExpired(leg, nowMs),
  );
  const trip = tripFlights[0]?.trip;
  if (!trip) return null;

  const upcomingFlights = tripFlights.filter(({ departureMs }) => departureMs > nowMs);
  const homeDeparture = upcomingFlights.find(hasLeaveByTime);
  return (
    <RowGroup>
      <FollowSwitch
        title="Follow this trip"
        flightIds={tripFlights.map(({ leg }) => leg.id)}
        isFollowed={trip.isFollowed}
        onChange={(isFollowed) => writeDatabase((database) => setTripFollowed(database, tripId, isFollowed))}
      />
      {upcomingFlights.length > 0 && <RemindersRow hasLeaveByReminder={homeDeparture !== undefined} />}
      {homeDeparture && <AirportTravelRow tripFlight={homeDeparture} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ explanation: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
