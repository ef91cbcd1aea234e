import { generateIcsCalendar, type IcsDateObject } from 'ts-ics';

import { addDays, convertToEpochMs, MINUTE_MS } from '../time';
import { getArrivalMs, getDepartureMs } from './flight-segment';
import { collapseWhitespace, createEventLines, formatSegmentTitle, STEP_TITLES } from './itinerary-text';
import { createTimeline, type TimelineEvent } from './timeline';
import type { TripWithItems } from './trip-schemas';

const CAR_EVENT_DURATION_MS = 30 * MINUTE_MS;
/** ts-ics folds lines by UTF-16 code units, which can split an emoji into two invalid halves. */
const FOLDED_SURROGATE_PAIR_PATTERN = /([\ud800-\udbff])\r\n ([\udc00-\udfff])/g;

interface CalendarEntry {
  uid: string;
  summary: string;
  location: string | null;
  description?: string;
  start: IcsDateObject;
  end: IcsDateObject;
}

function createAllDayDate(localDate: string): IcsDateObject {
  return { date: new Date(Date.parse(localDate)), type: 'DATE' };
}

function createEntries(event: TimelineEvent, use24h: boolean): CalendarEntry[] {
  const sharedFields = {
    // A stable uid makes a second import update the events instead of duplicating them.
    uid: `${event.key}@sttairport`,
    // A calendar shows an event in its viewer's zone, so the description carries the local times.
    description: createEventLines(event, use24h).join('\n'),
  };
  switch (event.kind) {
    case 'flight': {
      const { record } = event;
      return [
        {
          ...sharedFields,
          summary: `Flight ${formatSegmentTitle(record)}`,
          location: `${record.fromCity} airport (${record.from})`,
          start: { date: new Date(getDepartureMs(record)) },
          end: { date: new Date(getArrivalMs(record)) },
        },
      ];
    }
    case 'hotel': {
      if (event.step === 'checkOut') return [];
      const { hotelName, address, checkIn, checkOut } = event.record;
      // An all-day end date is exclusive, and the stay includes the morning of the check-out day.
      const end = createAllDayDate(addDays(checkOut, 1));
      return [
        { ...sharedFields, summary: hotelName, location: address, start: createAllDayDate(checkIn), end },
      ];
    }
    case 'car': {
      const startMs = convertToEpochMs(event.localDateTime, event.timeZone);
      return [
        {
          ...sharedFields,
          summary: `${STEP_TITLES[event.step]}: ${event.record.company}`,
          location: event.place,
          start: { date: new Date(startMs) },
          end: { date: new Date(startMs + CAR_EVENT_DURATION_MS) },
        },
      ];
    }
  }
}

/** Returns an iCalendar file with times in UTC. A trip without items is one all-day event. */
export function createItineraryCalendar(trip: TripWithItems, nowMs: number, use24h: boolean): string {
  const itemEntries = createTimeline(trip).flatMap((event) => createEntries(event, use24h));
  const tripEntry: CalendarEntry = {
    uid: `${trip.id}@sttairport`,
    summary: trip.name,
    location: null,
    start: createAllDayDate(trip.startDate),
    end: createAllDayDate(addDays(trip.endDate, 1)),
  };
  const calendar = generateIcsCalendar({
    version: '2.0',
    prodId: '-//STT Airport//My Trips//EN',
    // ts-ics escapes separators and line feeds, but not a carriage return.
    events: (itemEntries.length > 0 ? itemEntries : [tripEntry]).map((entry) => ({
      uid: collapseWhitespace(entry.uid),
      stamp: { date: new Date(nowMs) },
      start: entry.start,
      end: entry.end,
      summary: collapseWhitespace(entry.summary),
      location: entry.location ? collapseWhitespace(entry.location) : undefined,
      description: entry.description,
    })),
  });
  return calendar.replace(FOLDED_SURROGATE_PAIR_PATTERN, '\r\n $1$2');
}
