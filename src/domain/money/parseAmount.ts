import { AppError } from '../errors';
import { Decimal, fromMinorUnits, MAX_MINOR_UNITS, roundAmount, toMinorUnits } from './amounts';
import { getMinorDigits } from './currencies';

export type DecimalMark = '.' | ',';

const MAX_TEXT_LENGTH = 40;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(\d{3}\1)*\d{3}$/;
const INDIAN_GROUPED_INTEGER = /^[1-9]\d?,(\d{2},)+\d{3}$/;
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .trim();
}

function isGroupedInteger(text: string): boolean {
  return GROUPED_INTEGER.test(text) || INDIAN_GROUPED_INTEGER.test(text);
}

function parseUnsignedDecimal(text: string, decimalMark: DecimalMark): string | undefined {
  const hasOneDecimalMark = text.split(decimalMark).length === 2;
  if (/^\d+$/.test(text) || (isGroupedInteger(text) && !hasOneDecimalMark)) return text.replace(/\D/g, '');

  const [, integerText = '', mark, fractionText = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!mark || (!integerText && !fractionText) || integerText.includes(mark)) return undefined;
  if (!/^\d*$/.test(integerText) && !isGroupedInteger(integerText)) return undefined;
  const integerDigits = integerText.replace(/\D/g, '') || '0';
  return fractionText ? `${integerDigits}.${fractionText}` : integerDigits;
}

/**
 * Converts a number as people write it to a decimal string, or returns undefined if `text` is not a number.
 * Either mark is accepted; `decimalMark` only settles one mark before exactly three digits, as in `1,234`.
 */
export function parseDecimal(text: string, decimalMark: DecimalMark): string | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const normalizedText = normalizeCharacters(text);
  const magnitude = parseUnsignedDecimal(normalizedText.replace(/^[-+] ?/, ''), decimalMark);
  return magnitude && normalizedText.startsWith('-') ? `-${magnitude}` : magnitude;
}

/**
 * Converts `text` to a signed decimal string with exactly the minor digits of `currency`. Never rounds.
 *
 * @throws AppError `money.empty`, `money.malformed`, `money.noDecimals`, `money.tooManyDecimals` or `money.tooLarge`.
 */
export function parseAmount(text: string, currency: string, decimalMark: DecimalMark): string {
  if (text.trim() === '') throw new AppError('money.empty');
  const amount = parseDecimal(text, decimalMark);
  if (amount === undefined) throw new AppError('money.malformed', { text: text.slice(0, MAX_TEXT_LENGTH) });

  const digitCount = getMinorDigits(currency);
  // `1.500` may mean fifteen hundred, so three written digits count even when they end in zeros.
  const decimalCount = /\.\d{3}$/.test(amount) ? 3 : new Decimal(amount).decimalPlaces();
  if (decimalCount > digitCount) {
    throw new AppError(digitCount === 0 ? 'money.noDecimals' : 'money.tooManyDecimals', { currency, digitCount });
  }
  const limit = fromMinorUnits(MAX_MINOR_UNITS, currency);
  if (new Decimal(amount).abs().greaterThan(limit)) {
    throw new AppError('money.tooLarge', { currency, limit: formatAmountInput(limit, decimalMark) });
  }
  return roundAmount(amount, currency);
}

/** Like `parseAmount`, and also throws `money.notPositive` for zero or less. */
export function parsePositiveAmount(text: string, currency: string, decimalMark: DecimalMark): string {
  const amount = parseAmount(text, currency, decimalMark);
  if (new Decimal(amount).lessThanOrEqualTo(0)) throw new AppError('money.notPositive');
  return amount;
}

/** Like `parseAmount`, for feedback while the user types: invalid `text` gives zero with the error. */
export function readMinorUnits(
  text: string,
  currency: string,
  decimalMark: DecimalMark,
): { minorUnits: number; error?: AppError } {
  try {
    return { minorUnits: toMinorUnits(parseAmount(text, currency, decimalMark), currency) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { minorUnits: 0, error };
  }
}

/** Returns the text for an amount field that `parseAmount` reads back as `amount`. */
export function formatAmountInput(amount: string, decimalMark: DecimalMark): string {
  return amount.replace('.', decimalMark);
}
