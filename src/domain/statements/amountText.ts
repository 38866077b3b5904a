import { Decimal } from '../money/amounts';
import { isCurrencyCode } from '../money/currencies';
import { type DecimalMark, parseDecimal } from '../money/parseAmount';
import { normalizeText } from '../text';
import { compileExactPattern } from './patterns';
import type { Direction } from './types';
import { readDirection } from './vocabulary';

/** An amount whose decimal mark is not yet known. */
export interface AmountToken {
  /** Unsigned digits with their separators. */
  digits: string;
  isNegative: boolean;
  /** From a marker such as `CR`, `DR` or `+`. */
  direction?: Direction;
  currency?: string;
}

const MAX_TEXT_LENGTH = 48;
const ANY_DIGIT = /[\d０-９]/;
const PLAIN_NUMBER = /^-?\d+([.,]\d{1,2})?$/;
const SCIENTIFIC_NUMBER = /^-?\d([.,]\d+e[-+]?|e[-+])0?\d$/i;
const BIDI_CONTROL = /[\u200B-\u200F\u202A-\u202E\u061C]/g;
const ABBREVIATION_STOP = /([a-zа-я\u0621-\u064A/])\./g;
const AFFIXED_NUMBER = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,]-{0,2})?(\D*)$/;
const DIRECTION_MARKER = /\b(cr|dr|db|credit|debit|af|bij|[cdsh])\b(?![$/])/;
const CURRENCY_SYMBOL = compileExactPattern(
  `[a-z]{0,3}[$£¥¤฿֏₠-₿?\uFFFD][a-z]{0,3}|[dns]?kr|zł|kč|ft|rs|rm|rp|r|s?fr|tl|lei|kn|ksh|s/|euros?|руб|р|грн|лв|円|元|원|đ|
  [\u0621-\u064A]{1,5}`,
);

function tokenizeScientificNumber(text: string): AmountToken {
  const digits = new Decimal(text.replace(',', '.')).abs().toFixed();
  return { digits: text.includes(',') ? digits.replace('.', ',') : digits, isNegative: text.startsWith('-') };
}

/** Separates the digits of `text` from signs, markers and currency. Returns undefined for any other text. */
export function tokenizeAmount(text: string): AmountToken | undefined {
  if (text.length > MAX_TEXT_LENGTH || !ANY_DIGIT.test(text)) return undefined;
  if (PLAIN_NUMBER.test(text)) return { digits: text.replace('-', ''), isNegative: text.startsWith('-') };
  if (SCIENTIFIC_NUMBER.test(text)) return tokenizeScientificNumber(text);

  const normalizedText = normalizeText(text.replace(BIDI_CONTROL, ''))
    .replace(/[−‐‒–—]/g, '-')
    .replace(ABBREVIATION_STOP, '$1');
  const [, prefix = '', digits, suffix = ''] = AFFIXED_NUMBER.exec(normalizedText) ?? [];
  if (!digits) return undefined;

  const affixes = `${prefix} ${suffix}`;
  const unit = affixes.replace(DIRECTION_MARKER, '').replace(/[-+() *]/g, '');
  const currency = readCurrencyCode(unit);
  if ((unit && !currency && !CURRENCY_SYMBOL.test(unit)) || !parseDecimal(digits, '.')) return undefined;
  const marker = DIRECTION_MARKER.exec(affixes)?.[0] ?? (affixes.includes('+') ? '+' : undefined);
  return {
    digits,
    isNegative: /[-(]/.test(prefix) || suffix.includes('-'),
    direction: marker ? readDirection(marker) : undefined,
    currency,
  };
}

export function readCurrencyCode(text: string | undefined): string | undefined {
  const code = text?.toUpperCase();
  return code && isCurrencyCode(code) ? code : undefined;
}

export function isZeroText(text: string): boolean {
  return !/[1-9]/.test(text);
}

/** Returns whether `text` is empty or a placeholder for no value. */
export function isBlankText(text: string): boolean {
  return /^([$£€]? ?[-–—]*|n\/?a|null|none|nan)$/i.test(text);
}

/** Converts `token` to a decimal string with its printed sign. `token.direction` is not applied. */
export function readAmountToken({ digits, isNegative }: AmountToken, decimalMark: DecimalMark): string {
  const decimal = PLAIN_NUMBER.test(digits) ? digits.replace(',', '.') : (parseDecimal(digits, decimalMark) ?? digits);
  const magnitude = decimal.replace(/^0+(?=\d)/, '');
  return isNegative && !isZeroText(magnitude) ? `-${magnitude}` : magnitude;
}

/** Reads a value that stands alone, such as a balance, where a debit marker means negative. */
export function readAmountText(text: string, decimalMark: DecimalMark): string | undefined {
  const token = tokenizeAmount(text);
  if (!token) return undefined;
  return readAmountToken({ ...token, isNegative: token.isNegative || token.direction === 'outflow' }, decimalMark);
}

/** Adds decimal strings exactly and keeps the longest fraction among them. */
export function addAmounts(left: string, right: string): string {
  const digitCount = Math.max(left.split('.')[1]?.length ?? 0, right.split('.')[1]?.length ?? 0);
  return new Decimal(left).plus(right).toFixed(digitCount);
}
