import { formatFlightNumber, getAirlineCode } from '@airport/domain/flights';
import { formatDate } from '@airport/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/card';
import { AirlineBadge } from '../../components/flights/airline-badge';
import { LegRow } from '../../components/flights/flight-row';
import { getPrimarySide } from '../../components/flights/flight-status-label';
import { ListRow } from '../../components/list-row';
import type { SavedFlight } from '../../database/saved-flight-repository';
import { CardHeading } from './card-heading';
import { getHomeStatusLabel, type HomeFlight } from './home-flights';

interface FollowedFlightsCardProps {
  flights: HomeFlight[];
  unknownFlights: SavedFlight[];
  nowMs: number;
}

export function FollowedFlightsCard({
  flights,
  unknownFlights,
  nowMs,
}: FollowedFlightsCardProps): ReactElement {
  const navigation = useNavigation();

  function openFlight(flightId: string): void {
    navigation.navigate('FlightDetail', { flightId });
  }

  function renderFlight(flight: HomeFlight): ReactElement {
    const { leg } = flight;
    const side = getPrimarySide(leg);
    return (
      <LegRow
        key={flight.id}
        leg={leg}
        side={side}
        title={side === 'destination' ? `From ${leg.origin.city}` : `To ${leg.destination.city}`}
        {...getHomeStatusLabel(flight, side, nowMs)}
        onPress={openFlight}
      />
    );
  }

  function renderUnknownFlight({ id, key }: SavedFlight): ReactElement {
    return (
      <ListRow
        key={id}
        title={formatFlightNumber(key.flightNumber)}
        subtitle={`${formatDate(key.departureDate)} · no status yet`}
        leading={<AirlineBadge airlineCode={getAirlineCode(key.flightNumber)} />}
        onPress={() => openFlight(id)}
      />
    );
  }

  const [firstRow, ...otherRows] = [...flights.map(renderFlight), ...unknownFlights.map(renderUnknownFlight)];
  return (
    <RowGroup>
      <View>
        <CardHeading title="Following" />
        {firstRow}
      </View>
      {otherRows}
    </RowGroup>
  );
}
