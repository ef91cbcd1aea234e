import { type FlightLeg, formatFlightNumber, getAirlineCode } from '@airport/domain/flights';
import { formatDate } from '@airport/domain/time';
import { convertLegToSegment, type FlightFormValues, formatZonedTime } from '@airport/domain/trips';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useFlightLookupQuery } from '../../../api/use-flight-lookup-query';
import { RowGroup } from '../../../components/card';
import { AirlineBadge } from '../../../components/flights/airline-badge';
import { Icon } from '../../../components/icon';
import { ListRow } from '../../../components/list-row';
import { Notice } from '../../../components/notice';
import { SectionHeader } from '../../../components/section-header';
import { SkeletonRows } from '../../../components/skeleton-rows';
import { useSettings } from '../../../database/use-settings';
import { useCompactLayout } from '../../../hooks/use-compact-layout';

interface LegOptionProps {
  leg: FlightLeg;
  values: FlightFormValues;
  onSelect: (leg: FlightLeg) => void;
}

function LegOption({ leg, values, onSelect }: LegOptionProps): ReactElement {
  const { use24h } = useSettings();
  const { isNarrow } = useCompactLayout();
  const segment = convertLegToSegment(leg);
  const isSelected =
    leg.origin.airportCode === values.origin.code &&
    leg.destination.airportCode === values.destination.code &&
    (!segment || segment.depart === `${values.departDate}T${values.departTime}`);
  const timesText = segment
    ? `${formatZonedTime(segment.depart, segment.departTimeZone, use24h)} – ${formatZonedTime(segment.arrive, segment.arriveTimeZone, use24h)}`
    : 'Add the missing details below';
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={`${leg.origin.city} to ${leg.destination.city}`}
      subtitle={timesText}
      leading={isNarrow ? undefined : <AirlineBadge airlineCode={getAirlineCode(leg.number)} />}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'success' : 'textSecondary'}
          size={22}
        />
      }
      onPress={() => onSelect(leg)}
    />
  );
}

interface FlightLookupProps extends Omit<LegOptionProps, 'leg'> {
  flightNumber: string;
  /** False while the number is still being typed. */
  isEnabled: boolean;
  /** Called when the number has exactly one leg that day. */
  onSingleLeg: (leg: FlightLeg) => void;
}

export function FlightLookup(props: FlightLookupProps): ReactElement {
  const { flightNumber, isEnabled, values, onSelect, onSingleLeg } = props;
  const query = useFlightLookupQuery(
    { flightNumber, departureDate: values.departDate },
    { isEnabled, isSilent: true, isPolling: false },
  );
  const legs = isEnabled ? query.data?.legs : undefined;
  const singleLeg = legs?.length === 1 ? legs[0] : undefined;

  const reportSingleLeg = useEffectEvent(onSingleLeg);
  useEffect(() => {
    if (singleLeg) reportSingleLeg(singleLeg);
  }, [singleLeg]);

  if (legs?.length === 0) {
    const flightText = `${formatFlightNumber(flightNumber)} on ${formatDate(values.departDate, 'monthDay')}`;
    return (
      <Notice
        icon={SearchX}
        tone="neutral"
        message={`Couldn’t find ${flightText}. Enter the details below.`}
      />
    );
  }
  if (legs) {
    return (
      <>
        {legs.length > 1 && <SectionHeader title="Which one is yours?" />}
        <RowGroup>
          {legs.map((leg) => (
            <LegOption key={leg.id} leg={leg} values={values} onSelect={onSelect} />
          ))}
        </RowGroup>
      </>
    );
  }
  if (query.isOffline) return <Notice icon={WifiOff} message="You’re offline. Enter the details below." />;
  if (!query.hasFailed) return <SkeletonRows accessibilityLabel="Looking up the flight" rowCount={1} />;
  return (
    <Notice
      icon={CloudOff}
      message="Couldn’t look up the flight. Enter the details below."
      action={{ label: 'Retry', onPress: () => void query.refresh() }}
    />
  );
}
