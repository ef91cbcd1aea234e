import { getDaysBetween } from '@airport/domain/time';
import type { HotelProvider } from '@airport/server/providers/provider-types';

/** Invented hotels. Every airport gets the same ones. */
const HOTELS = [
  ['Magens Bay Beach Resort', '6200 Magens Bay Road, St. Thomas', 389],
  ['Harbor View Inn', '4 Government Hill, Charlotte Amalie', 179],
  ['Lindbergh Bay Hotel', '70 Airport Road, St. Thomas', 215],
  ['Sapphire Cove Resort', '6720 Smith Bay Road, St. Thomas', 329],
  ['Red Hook Marina Suites', '6100 Red Hook Quarters, St. Thomas', 245],
  ['Frenchtown Guest House', '12 Rue de St. Barthélemy, Charlotte Amalie', 135],
  ['Bolongo Palms Beach Hotel', '7150 Bolongo Bay, St. Thomas', 269],
  ['The Grand Flamboyan Resort, Spa and Beach Club at Great Bay', '6900 Great Bay, St. Thomas', 749],
  ['Coki Point Villas', '6450 Coki Point Road, St. Thomas', 295],
  ['Cruz Bay Garden Hotel', '74 King Street, Cruz Bay, St. John', 310],
] as const;

const hotels = HOTELS.map(([name, address, nightlyPrice], index) => ({
  id: `sample-${index + 1}`,
  name,
  address,
  nightlyPrice,
}));

export const sampleHotels: Pick<HotelProvider, 'fetchHotels' | 'fetchPrices'> = {
  fetchHotels: async (searchText) =>
    hotels
      .filter(({ name }) => searchText.split(' ').every((word) => name.toLowerCase().includes(word)))
      .map(({ id, name, address }) => ({ id, name, address })),

  fetchPrices: async (hotelIds, { checkIn, checkOut }) =>
    Object.fromEntries(
      hotels
        .filter(({ id }) => hotelIds.includes(id))
        .map(({ id, nightlyPrice }) => [id, nightlyPrice * getDaysBetween(checkIn, checkOut)]),
    ),
};
