import { formatFlightNumber } from '../flights';
import { convertToEpochMs, formatClockTime, formatDate, getTimeZoneAbbreviation } from '../time';
import { createTimeline, type TimelineEvent } from './timeline';
import { formatDateRange } from './trip-dates';
import type { FlightSegment, TripWithItems } from './trip-schemas';

const MAX_FILE_NAME_LENGTH = 50;

export const STEP_TITLES = {
  checkIn: 'Check in',
  checkOut: 'Check out',
  pickup: 'Pick up car',
  dropoff: 'Return car',
} as const;

/** Pasted text can hold line breaks and control characters, which would read as lines of the itinerary. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function getLocalZoneAbbreviation(localDateTime: string, timeZone: string): string {
  return getTimeZoneAbbreviation(timeZone, convertToEpochMs(localDateTime, timeZone));
}

/** Returns "9:00 PM AST". */
export function formatZonedTime(localDateTime: string, timeZone: string, use24h: boolean): string {
  return `${formatClockTime(localDateTime, use24h)} ${getLocalZoneAbbreviation(localDateTime, timeZone)}`;
}

/** Returns "Jun 1, 9:00 PM AST". */
export function formatZonedDateTime(localDateTime: string, timeZone: string, use24h: boolean): string {
  const dateText = formatDate(localDateTime.slice(0, 10), 'monthDay');
  return `${dateText}, ${formatZonedTime(localDateTime, timeZone, use24h)}`;
}

/** Returns "AA 1391 to Miami". */
export function formatSegmentTitle(segment: FlightSegment): string {
  return `${formatFlightNumber(segment.number)} to ${segment.toCity || segment.to}`;
}

function describeEvent(event: TimelineEvent, use24h: boolean): (string | null)[] {
  switch (event.kind) {
    case 'flight': {
      const { airline, from, fromCity, depart, departTimeZone, to, toCity, arrive, arriveTimeZone } =
        event.record;
      return [
        `Flight ${formatSegmentTitle(event.record)} (${airline})`,
        `Leaves ${fromCity} (${from}) ${formatZonedDateTime(depart, departTimeZone, use24h)}`,
        `Lands in ${toCity} (${to}) ${formatZonedDateTime(arrive, arriveTimeZone, use24h)}`,
      ];
    }
    case 'hotel':
      return [`${STEP_TITLES[event.step]}: ${event.record.hotelName}`, event.record.address];
    case 'car':
      return [
        `${STEP_TITLES[event.step]}: ${event.record.company}`,
        formatZonedDateTime(event.localDateTime, event.timeZone, use24h),
        event.place,
      ];
  }
}

/** Returns the event's title, followed by its details, with no line break inside a line. */
export function createEventLines(event: TimelineEvent, use24h: boolean): string[] {
  const { confirmation } = event.record;
  const lines = [...describeEvent(event, use24h), confirmation && `Confirmation: ${confirmation}`];
  return lines.flatMap((line) => (line ? collapseWhitespace(line) : []));
}

export function createItineraryText(trip: TripWithItems, use24h: boolean): string {
  const eventParagraphs = createTimeline(trip).map((event, index, events) => {
    const lines = createEventLines(event, use24h);
    const dayHeading = formatDate(event.date, 'long').toUpperCase();
    return event.date === events[index - 1]?.date ? lines : [dayHeading, ...lines];
  });
  return [[collapseWhitespace(trip.name), formatDateRange(trip)], ...eventParagraphs]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** Keeps only the letters and digits of `tripName`, so that the result is safe in a path and in a file URL. */
export function createTripFileName(tripName: string, extension: 'txt' | 'ics'): string {
  const words = tripName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Itinerary'];
  return `${[...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('')}.${extension}`;
}
