import Big from 'big.js';

import type { DecimalSeparator } from './amount-parser';
import { findCurrency, getDecimalCount } from './currency-table';

export interface MoneyFormatOptions {
  /** The device's. Defaults to a point; the other character separates thousands. */
  decimalSeparator?: DecimalSeparator;
  /** Defaults to the currency's. */
  decimalCount?: number;
}

function formatNumber(value: number, decimalCount: number, decimalSeparator: DecimalSeparator = '.'): string {
  const [integerDigits = '', fractionDigits] = new Big(value)
    .toFixed(decimalCount, Big.roundHalfUp)
    .split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, decimalSeparator === '.' ? ',' : '.');
  return fractionDigits ? `${groupedDigits}${decimalSeparator}${fractionDigits}` : groupedDigits;
}

/** Returns "1,234.50", or "1,496" for a currency without decimals. */
export function formatAmount(amount: number, currencyCode: string, options: MoneyFormatOptions = {}): string {
  return formatNumber(
    amount,
    options.decimalCount ?? getDecimalCount(currencyCode),
    options.decimalSeparator,
  );
}

/** Returns "€90.00", or "CHF 90.00" with a no-break space for a currency without a symbol. */
export function formatMoney(amount: number, currencyCode: string, options: MoneyFormatOptions = {}): string {
  const prefix = findCurrency(currencyCode)?.symbol ?? `${currencyCode}\u00a0`;
  return `${prefix}${formatAmount(amount, currencyCode, options)}`;
}

/** Keeps at least four significant digits: "149.56", "0.9000", "0.006686". */
export function formatUnitRate(unitRate: number, decimalSeparator: DecimalSeparator): string {
  const decimalCount = unitRate >= 100 ? 2 : Math.max(4, 3 - Math.floor(Math.log10(unitRate)));
  return formatNumber(unitRate, decimalCount, decimalSeparator);
}
