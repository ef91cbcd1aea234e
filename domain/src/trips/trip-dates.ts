import { formatDate, getDaysBetween } from '../time';
import type { Trip } from './trip-schemas';

export type DateRange = Pick<Trip, 'startDate' | 'endDate'>;
export type TripPhase = 'upcoming' | 'current' | 'past';

export function getTripPhase(trip: DateRange, todayDate: string): TripPhase {
  if (trip.endDate < todayDate) return 'past';
  return trip.startDate <= todayDate ? 'current' : 'upcoming';
}

/** Upcoming trips, which include current ones, are sorted soonest first; past trips latest first. */
export function groupTrips<Row extends DateRange>(
  trips: Row[],
  todayDate: string,
): { upcomingTrips: Row[]; pastTrips: Row[] } {
  return {
    upcomingTrips: trips
      .filter((trip) => getTripPhase(trip, todayDate) !== 'past')
      .sort((first, second) => getDaysBetween(second.startDate, first.startDate)),
    pastTrips: trips
      .filter((trip) => getTripPhase(trip, todayDate) === 'past')
      .sort((first, second) => getDaysBetween(first.endDate, second.endDate)),
  };
}

export function coversDate(range: DateRange, date: string): boolean {
  return range.startDate <= date && date <= range.endDate;
}

/** Returns the smallest range that covers every date. A flight across the date line can land before its departure date. */
export function createDateRange(firstDate: string, ...otherDates: string[]): DateRange {
  const sortedDates = [firstDate, ...otherDates].sort();
  return { startDate: sortedDates[0] ?? firstDate, endDate: sortedDates.at(-1) ?? firstDate };
}

/** Returns "Jun 1 – 7" or "Apr 26 – May 3". The year is left out only for a range within the year of `todayDate`. */
export function formatDateRange({ startDate, endDate }: DateRange, todayDate?: string): string {
  const year = endDate.slice(0, 4);
  if (!startDate.startsWith(year)) {
    return `${formatDate(startDate, 'monthDayYear')} – ${formatDate(endDate, 'monthDayYear')}`;
  }
  const yearText = todayDate?.startsWith(year) ? '' : `, ${year}`;
  const startText = formatDate(startDate, 'monthDay');
  if (startDate === endDate) return `${startText}${yearText}`;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const endText = isSameMonth ? Number(endDate.slice(8)) : formatDate(endDate, 'monthDay');
  return `${startText} – ${endText}${yearText}`;
}

/** Returns "7 nights" or "1 night". */
export function formatNightCount({ startDate, endDate }: DateRange): string {
  const nightCount = getDaysBetween(startDate, endDate);
  return nightCount === 1 ? '1 night' : `${nightCount} nights`;
}
