import Big from 'big.js';

import { getDecimalCount } from './currency-table';
import type { RateTable } from './rate-table';

export interface ConversionRequest {
  amount: number;
  sourceCurrency: string;
  targetCurrency: string;
  rates: RateTable['rates'];
}

/** Returns null if `rates` lacks the currency or holds a value that cannot be a rate. */
export function findRate(rates: RateTable['rates'], currencyCode: string): number | null {
  const rate = rates[currencyCode];
  return rate !== undefined && Number.isFinite(rate) && rate > 0 ? rate : null;
}

/** Returns the amount in `targetCurrency`, rounded half-up to its decimals, or null if a rate is missing. */
export function convertAmount({
  amount,
  sourceCurrency,
  targetCurrency,
  rates,
}: ConversionRequest): number | null {
  const sourceRate = findRate(rates, sourceCurrency);
  const targetRate = findRate(rates, targetCurrency);
  if (sourceRate === null || targetRate === null) return null;
  const targetAmount = new Big(amount).times(targetRate).div(sourceRate);
  return targetAmount.round(getDecimalCount(targetCurrency), Big.roundHalfUp).toNumber();
}

/** Returns the unrounded units of `targetCurrency` per unit of `sourceCurrency`, or null if a rate is missing. */
export function getUnitRate(request: Omit<ConversionRequest, 'amount'>): number | null {
  const sourceRate = findRate(request.rates, request.sourceCurrency);
  const targetRate = findRate(request.rates, request.targetCurrency);
  return sourceRate === null || targetRate === null ? null : targetRate / sourceRate;
}

const REFERENCE_AMOUNTS = [1, 5, 20, 50, 100, 200];

/** Returns round amounts of everyday size. `rate` is the currency's units per US dollar. */
export function getReferenceAmounts(rate: number): number[] {
  const scale = 10 ** Math.max(0, Math.round(Math.log10(rate)));
  return REFERENCE_AMOUNTS.map((amount) => amount * scale);
}
