import type { RateTable } from '@airport/domain/currency';
import type { FareOffer, FareSearch } from '@airport/domain/fares';
import type { Flight, FlightLeg, Position } from '@airport/domain/flights';
import type { Coordinates } from '@airport/domain/geography';
import type { Hotel } from '@airport/domain/hotels';
import type { FlightNotificationData } from '@airport/domain/subscriptions';
import type { WeatherObservation, WeatherWarning } from '@airport/domain/weather';

/** The base of the rate table, and the currency in which hotel prices and fares are requested. */
export const BASE_CURRENCY = 'USD';

/** Each method of a provider makes one upstream request, and rejects when that request fails. */
export interface Provider {
  /** Identifies the provider in the quota tables, in logs and in `/health`. */
  name: string;
  /** Requests per UTC day, across all instances. */
  dailyQuota: number;
}

export interface FlightProvider extends Provider {
  /** Returns both directions from 3 hours ago to 21 hours ahead, in any order, without rotations. */
  fetchBoard(): Promise<Flight[]>;
  /** Returns the legs under their operating number; none for an unknown number. */
  fetchLegs(flightNumber: string, departureDate: string): Promise<FlightLeg[]>;
}

export interface PositionProvider extends Provider {
  /** Returns a position for those of `callsigns` that have one. */
  fetchPositions(callsigns: string[]): Promise<Position[]>;
}

export interface RateProvider extends Provider {
  fetchRates(): Promise<Pick<RateTable, 'rates' | 'rateDate'>>;
}

export interface ObservationProvider extends Provider {
  /** Returns undefined when the home airport has no current report. */
  fetchObservation(): Promise<WeatherObservation | undefined>;
}

export interface WarningProvider extends Provider {
  /** Returns the warnings for the home airport's island, in any order. */
  fetchWarnings(): Promise<WeatherWarning[]>;
}

export interface HotelStay {
  checkIn: string;
  checkOut: string;
}

export interface HotelProvider extends Provider {
  /** Returns hotels near `center` whose name matches, without prices. */
  fetchHotels(name: string, center: Coordinates): Promise<Hotel[]>;
  /** Returns the lowest total for the stay by hotel id, for the hotels that have a room. */
  fetchPrices(hotelIds: string[], stay: HotelStay): Promise<Record<string, number>>;
}

export type ProviderOffer = Omit<FareOffer, 'bookUrl'>;

export interface FareDateRange extends Omit<FareSearch, 'departureDate' | 'returnDate'> {
  startDate: string;
  endDate: string;
  /** Days from departure to return; absent for one way. */
  stayDayCount?: number;
}

/** An offer of an earlier search, or one flight of the timetable. */
export type BookingTarget = { offerId: string } | { flightNumber: string };

export interface FareProvider extends Provider {
  /** Returns offers in any order. */
  fetchOffers(search: FareSearch): Promise<ProviderOffer[]>;
  /** Returns the lowest price per person by departure date, for the dates that have one. */
  fetchLowestPrices(range: FareDateRange): Promise<Record<string, number>>;
  /** Returns the HTTPS URL of a seller, or undefined when none sells the whole trip. */
  fetchBookingUrl(target: BookingTarget, search: FareSearch): Promise<string | undefined>;
}

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: FlightNotificationData;
  channelId: string;
  /** In seconds. */
  ttl: number;
  priority: 'high';
  sound: 'default';
}

/** `unregistered`: the token is no longer valid. `retryable`: a temporary failure. `rejected`: a permanent one. */
export type PushFailure = 'unregistered' | 'retryable' | 'rejected';

export type PushTicket = { status: 'accepted'; id: string } | { status: PushFailure };

export interface PushProvider {
  /** Takes at most 100 messages, and returns one ticket for each, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Returns the ids of the tickets whose receipt reports an unregistered token. */
  fetchUnregisteredTicketIds(ticketIds: string[]): Promise<string[]>;
}

export interface Providers {
  flights: FlightProvider;
  positions: PositionProvider;
  rates: RateProvider;
  observations: ObservationProvider;
  warnings: WarningProvider;
  /** Absent without a key, like `fares`. */
  hotels?: HotelProvider;
  fares?: FareProvider;
  push: PushProvider;
}
