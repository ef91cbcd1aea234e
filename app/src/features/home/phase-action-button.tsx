import { getCheckInUrl } from '@airport/domain/trips';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/button';
import { FindFlightButton } from '../../components/flights/find-flight-button';
import { useOpenUrl } from '../../platform/use-open-url';
import type { FlightPhase } from './flight-phase';
import type { HomeFlight } from './home-flights';

interface PhaseActionButtonProps {
  action: FlightPhase['action'];
  flight: HomeFlight;
  style: StyleProp<ViewStyle>;
}

export function PhaseActionButton({ action, flight, style }: PhaseActionButtonProps): ReactElement | null {
  const openUrl = useOpenUrl();
  const { leg, tripFlight } = flight;

  if (action === 'findFlight') return <FindFlightButton leg={leg} size="small" style={style} />;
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
