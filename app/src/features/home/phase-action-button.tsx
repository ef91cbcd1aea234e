import { HOME_AIRPORT } from '@airport/domain/airports';
import { convertToLocalDate } from '@airport/domain/time';
import { getCheckInUrl } from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/button';
import { useOpenUrl } from '../../platform/use-open-url';
import type { FlightPhase } from './flight-phase';
import type { HomeFlight } from './home-flights';

interface PhaseActionButtonProps {
  action: FlightPhase['action'];
  flight: HomeFlight;
  nowMs: number;
  style: StyleProp<ViewStyle>;
}

export function PhaseActionButton({
  action,
  flight,
  nowMs,
  style,
}: PhaseActionButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { key, leg, tripFlight } = flight;

  function openFareSearch(): void {
    const todayDate = convertToLocalDate(nowMs, leg.origin.timeZone ?? HOME_AIRPORT.tz);
    navigation.navigate('Deals', {
      originCode: key.originCode,
      destinationCode: key.destinationCode,
      departureDate: key.departureDate < todayDate ? todayDate : key.departureDate,
    });
  }

  if (action === 'findFlight') {
    return (
      <Button label="Find another flight" icon={Search} size="small" style={style} onPress={openFareSearch} />
    );
  }
  if (action !== 'checkIn' || !tripFlight) return null;
  return (
    <Button
      label="Check in"
      trailingIcon={ExternalLink}
      size="small"
      style={style}
      onPress={() => openUrl(getCheckInUrl(tripFlight.segment))}
    />
  );
}
