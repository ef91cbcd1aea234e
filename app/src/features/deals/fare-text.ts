import type { FareOffer, FareSearch } from '@airport/domain/fares';
import { formatClockTime, formatDate, formatDuration } from '@airport/domain/time';

import { formatDayOffset } from '../../components/flights/endpoint-times';

function formatStops(stopCount: number): string {
  if (stopCount === 0) return 'Nonstop';
  return stopCount === 1 ? '1 stop' : `${stopCount} stops`;
}

/** Returns "Feb 9 · One way · 2 passengers" or "Feb 9 – Feb 16 · 1 passenger". */
export function formatSearchDetails({ departureDate, returnDate, passengerCount }: FareSearch): string {
  const returnText = returnDate ? ` – ${formatDate(returnDate, 'monthDay')}` : ' · One way';
  const passengers = passengerCount === 1 ? '1 passenger' : `${passengerCount} passengers`;
  return `${formatDate(departureDate, 'monthDay')}${returnText} · ${passengers}`;
}

/** Returns "4:05 PM – 6:14 PM", with "+1" after an arrival on the next day. Each time is local to its airport. */
export function formatOfferTimes({ depart, arrive }: FareOffer, use24h: boolean): string {
  const departureTime = formatClockTime(depart, use24h);
  if (!arrive) return departureTime;
  const dayOffset = formatDayOffset(arrive, depart.slice(0, 10));
  return `${departureTime} – ${formatClockTime(arrive, use24h)}${dayOffset ? ` ${dayOffset}` : ''}`;
}

/** Returns "Nonstop · 3 h 9 min". */
export function formatOfferJourney({ stops, durationMinutes }: FareOffer): string {
  return [formatStops(stops), durationMinutes && formatDuration(durationMinutes)].filter(Boolean).join(' · ');
}

/** Returns "Return Feb 16, 9:50 AM · 1 stop", or undefined for a one-way offer. */
export function formatOfferReturn(offer: FareOffer, use24h: boolean): string | undefined {
  if (!offer.return) return undefined;
  const date = formatDate(offer.return.slice(0, 10), 'monthDay');
  const stops = offer.returnStops === undefined ? '' : ` · ${formatStops(offer.returnStops)}`;
  return `Return ${date}, ${formatClockTime(offer.return, use24h)}${stops}`;
}
