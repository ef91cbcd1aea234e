import { z } from 'zod';

export const MAX_RECENT_CURRENCY_COUNT = 5;

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const currencyPairSchema = z.object({
  sourceCurrency: currencyCodeSchema,
  targetCurrency: currencyCodeSchema,
});

export type CurrencyPair = z.infer<typeof currencyPairSchema>;

/** Starts from the island's currency, the US dollar. */
export function getDefaultPair(homeCurrency: string): CurrencyPair {
  return { sourceCurrency: 'USD', targetCurrency: homeCurrency === 'USD' ? 'EUR' : homeCurrency };
}

export function swapPair({ sourceCurrency, targetCurrency }: CurrencyPair): CurrencyPair {
  return { sourceCurrency: targetCurrency, targetCurrency: sourceCurrency };
}

/** Choosing the currency of the opposite side swaps the pair, so the two sides always differ. */
export function replaceCurrency(pair: CurrencyPair, side: keyof CurrencyPair, code: string): CurrencyPair {
  const changedPair = { ...pair, [side]: code };
  return changedPair.sourceCurrency === changedPair.targetCurrency ? swapPair(pair) : changedPair;
}

export function addRecentCurrencies(recentCodes: string[], usedCodes: string[]): string[] {
  return [...new Set([...usedCodes, ...recentCodes])].slice(0, MAX_RECENT_CURRENCY_COUNT);
}
