import { HOME_AIRPORT } from '@airport/domain/airports';
import { type Flight, isFlightPast } from '@airport/domain/flights';
import { convertToLocalDate, formatDayHeading } from '@airport/domain/time';

export type BoardItem =
  | { kind: 'day'; key: string; heading: string }
  | { kind: 'flight'; key: string; flight: Flight; isFirst: boolean; isLast: boolean };

function groupByDay(flights: Flight[], todayDate: string): BoardItem[] {
  const dates = flights.map((flight) => convertToLocalDate(Date.parse(flight.scheduled), HOME_AIRPORT.tz));
  return flights.flatMap((flight, index): BoardItem[] => {
    const date = dates[index] ?? todayDate;
    const isFirst = date !== dates[index - 1];
    const row: BoardItem = {
      kind: 'flight',
      key: flight.id,
      flight,
      isFirst,
      isLast: date !== dates[index + 1],
    };
    const needsHeading = isFirst && (index > 0 || date !== todayDate);
    return needsHeading
      ? [{ kind: 'day', key: date, heading: formatDayHeading(date, todayDate) }, row]
      : [row];
  });
}

/** Splits sorted flights around the "now" marker. A delayed flight stays below it until it has landed or left. */
export function createBoardItems(
  flights: Flight[],
  nowMs: number,
): { pastItems: BoardItem[]; upcomingItems: BoardItem[] } {
  const todayDate = convertToLocalDate(nowMs, HOME_AIRPORT.tz);
  return {
    pastItems: groupByDay(
      flights.filter((flight) => isFlightPast(flight, nowMs)),
      todayDate,
    ),
    upcomingItems: groupByDay(
      flights.filter((flight) => !isFlightPast(flight, nowMs)),
      todayDate,
    ),
  };
}
