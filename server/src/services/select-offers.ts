import type { ProviderOffer } from '../providers/provider-types';

const MAX_OFFER_COUNT = 30;
/** A round-trip search repeats one outbound flight with many returns, which would fill the list. */
const MAX_OFFERS_PER_OUTBOUND = 3;

function compareOffers(first: ProviderOffer, second: ProviderOffer): number {
  return (
    first.price - second.price ||
    first.stops - second.stops ||
    Date.parse(first.depart) - Date.parse(second.depart)
  );
}

function takeFirstPerKey(
  offers: ProviderOffer[],
  limit: number,
  getKey: (offer: ProviderOffer) => string,
): ProviderOffer[] {
  const offerCounts = new Map<string, number>();
  return offers.filter((offer) => {
    const offerCount = (offerCounts.get(getKey(offer)) ?? 0) + 1;
    offerCounts.set(getKey(offer), offerCount);
    return offerCount <= limit;
  });
}

/** Returns the cheapest offers, sorted by price. Each airline's cheapest offer per stop count is kept first. */
export function selectOffers(offers: ProviderOffer[]): ProviderOffer[] {
  const sortedOffers = [...offers].sort(compareOffers);
  const cheapestPerAirline = takeFirstPerKey(sortedOffers, 1, ({ airline, stops }) => `${airline} ${stops}`);
  const otherOffers = takeFirstPerKey(
    sortedOffers,
    MAX_OFFERS_PER_OUTBOUND,
    ({ airline, depart }) => `${airline} ${depart}`,
  );
  return [...new Set([...cheapestPerAirline, ...otherOffers])].slice(0, MAX_OFFER_COUNT).sort(compareOffers);
}
