import { findCurrency } from './currency-table';

export const MAX_AMOUNT = 1_000_000_000;

export type DecimalSeparator = '.' | ',';
export type AmountError = 'empty' | 'negative' | 'invalidCharacter' | 'misplacedSeparator' | 'tooLarge';
export type AmountValidation = { amount: number; error: null } | { amount: null; error: AmountError };

/** "$", "€", "US$" or "$US". The cent sign is excluded, because it changes the value. */
const CURRENCY_SYMBOL_PATTERN = /^[A-Z]{0,3}(?!¢)\p{Sc}|[A-Z]{2}\$$|(?!¢)\p{Sc}(?:[A-Z]{2})?$/u;
const CURRENCY_CODE_PATTERN = /^[A-Z]{3}|[A-Z]{3}$/;
/** Groups of three digits, or India's groups of two before a last group of three, all with the same separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
/** One separator before exactly three digits. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d*[.,]\d{3}$/;

/** The decimal keypad of an Arabic or Persian phone types these. Both digit ranges start at a multiple of 16. */
function convertArabicNumerals(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ');
}

/** Removes what surrounds a pasted price: white space, invisible marks, a currency symbol and a currency code. */
function extractNumberText(text: string): string {
  return convertArabicNumerals(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/’/g, "'")
    .toUpperCase()
    .trim()
    .replace(CURRENCY_CODE_PATTERN, (code) => (findCurrency(code) ? '' : code))
    .trim()
    .replace(CURRENCY_SYMBOL_PATTERN, '')
    .trim();
}

/** Returns the digits before and after the decimal separator. The first part keeps its group separators. */
function splitAtDecimalSeparator(numberText: string, decimalSeparator: DecimalSeparator): [string, string] {
  const separatorIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const separator = numberText[separatorIndex];
  if (separator === undefined) return [numberText, ''];
  // "1,234" can be read both ways, so the device decides. "1,234,567" cannot.
  const isRepeated = numberText.indexOf(separator) !== separatorIndex;
  const isGroupSeparator =
    isRepeated || (separator !== decimalSeparator && AMBIGUOUS_NUMBER_PATTERN.test(numberText));
  return isGroupSeparator
    ? [numberText, '']
    : [numberText.slice(0, separatorIndex), numberText.slice(separatorIndex + 1)];
}

/** Reads a typed or pasted amount, or names why it is not one. `decimalSeparator` is the device's. */
export function validateAmount(text: string, decimalSeparator: DecimalSeparator): AmountValidation {
  const numberText = extractNumberText(text);
  if (/^[.,]?$/.test(numberText)) return { amount: null, error: 'empty' };
  if (/^[-−–]/.test(numberText)) return { amount: null, error: 'negative' };
  if (/[^\d., ']/.test(numberText)) return { amount: null, error: 'invalidCharacter' };

  const [integerText, fractionText] = splitAtDecimalSeparator(numberText, decimalSeparator);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!isIntegerValid || /\D/.test(fractionText)) return { amount: null, error: 'misplacedSeparator' };

  const amount = Number(`0${integerText.replace(/\D/g, '')}.${fractionText}`);
  return amount > MAX_AMOUNT ? { amount: null, error: 'tooLarge' } : { amount, error: null };
}

/** Returns null for anything but an amount from 0 to `MAX_AMOUNT`. */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): number | null {
  return validateAmount(text, decimalSeparator).amount;
}
