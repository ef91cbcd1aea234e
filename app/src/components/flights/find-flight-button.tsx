import { HOME_AIRPORT } from '@airport/domain/airports';
import type { FlightLeg } from '@airport/domain/flights';
import { convertToLocalDate } from '@airport/domain/time';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ComponentProps, ReactElement } from 'react';

import { getNowMs } from '../../api/server-clock';
import { Button } from '../button';

interface FindFlightButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'style'> {
  leg: FlightLeg;
}

/** Opens the fare search for the route and date of a cancelled `leg`. */
export function FindFlightButton({ leg, ...props }: FindFlightButtonProps): ReactElement {
  const navigation = useNavigation();

  function openFareSearch(): void {
    const todayDate = convertToLocalDate(getNowMs(), leg.origin.timeZone ?? HOME_AIRPORT.tz);
    navigation.navigate('Deals', {
      originCode: leg.origin.airportCode,
      destinationCode: leg.destination.airportCode,
      departureDate: leg.departureDate < todayDate ? todayDate : leg.departureDate,
    });
  }

  return <Button label="Find another flight" icon={Search} onPress={openFareSearch} {...props} />;
}
