import { formatDuration } from '@airport/domain/time';
import { type FlightSegment, getLayover, type Layover } from '@airport/domain/trips';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/notice';
import { useSegmentStatus } from './use-segment-status';

function describeLayover({ durationMinutes, isAtRisk }: Layover, city: string): string {
  if (durationMinutes <= 0) return `You may miss your connection in ${city}: it leaves before you land.`;
  const duration = formatDuration(durationMinutes);
  return isAtRisk
    ? `A delay leaves only ${duration} to connect in ${city}.`
    : `${duration} layover in ${city}`;
}

interface LayoverNoticeProps {
  inbound: FlightSegment;
  outbound: FlightSegment;
}

export function LayoverNotice({ inbound, outbound }: LayoverNoticeProps): ReactElement {
  const layover = getLayover(
    { segment: inbound, leg: useSegmentStatus(inbound).live?.leg },
    { segment: outbound, leg: useSegmentStatus(outbound).live?.leg },
  );
  const needsWarning = layover.isAtRisk || layover.durationMinutes <= 0;
  return (
    <Notice
      icon={needsWarning ? TriangleAlert : Clock}
      tone={needsWarning ? 'warning' : 'neutral'}
      message={describeLayover(layover, outbound.fromCity)}
    />
  );
}
