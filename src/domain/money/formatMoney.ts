import { getMinorDigits } from './currencies';
import type { DecimalMark } from './parseAmount';

export interface NumberSeparators {
  decimalMark: DecimalMark;
  groupSeparator: string;
}

export interface MoneyStyle extends NumberSeparators {
  symbolPosition: 'before' | 'beforeWithSpace' | 'after';
  /** The currency of the user's region. It takes a symbol that several currencies share. */
  localCurrency?: string;
  isHidden: boolean;
}

export interface MoneyOptions {
  /** `negative`, the default, marks only negative amounts. Zero never has a sign. */
  sign?: 'negative' | 'always' | 'never';
  /** Writes £200 for £200.00. */
  dropsZeroFraction?: boolean;
  /** Shows the digits even while amounts are hidden. */
  isAlwaysVisible?: boolean;
}

/** Concatenated in this order. `fraction` includes the decimal mark. */
export interface MoneyParts {
  sign: string;
  prefix: string;
  integer: string;
  fraction: string;
  suffix: string;
}

const MINUS_SIGN = '−';
export const NO_BREAK_SPACE = '\u00A0';
const HIDDEN_DIGITS = '••••';

const UNIQUE_SYMBOLS: Record<string, string> = {
  BRL: 'R$',
  CZK: 'Kč',
  EUR: '€',
  GBP: '£',
  ILS: '₪',
  INR: '₹',
  KRW: '₩',
  NGN: '₦',
  PHP: '₱',
  PLN: 'zł',
  RUB: '₽',
  THB: '฿',
  TRY: '₺',
  UAH: '₴',
  VND: '₫',
};

const SHARED_SYMBOLS = [
  { symbol: '$', defaultCurrency: 'USD', currencies: 'ARS AUD CAD CLP COP HKD MXN NZD SGD TWD USD'.split(' ') },
  { symbol: '¥', defaultCurrency: 'JPY', currencies: ['CNY', 'JPY'] },
  { symbol: 'kr', currencies: ['DKK', 'ISK', 'NOK', 'SEK'] },
];

/** Returns the symbol of `currency`, or its code. No two currencies get the same result for one `localCurrency`. */
export function getCurrencySymbol(currency: string, localCurrency = ''): string {
  const group = SHARED_SYMBOLS.find(({ currencies }) => currencies.includes(currency));
  if (!group) return UNIQUE_SYMBOLS[currency] ?? currency;
  const symbolCurrency = group.currencies.includes(localCurrency) ? localCurrency : group.defaultCurrency;
  return currency === symbolCurrency ? group.symbol : currency;
}

export function formatSign(value: number, sign: MoneyOptions['sign'] = 'negative'): string {
  if (value < 0 && sign !== 'never') return MINUS_SIGN;
  return value > 0 && sign === 'always' ? '+' : '';
}

function groupDigits(digits: string, groupSeparator: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
}

/** Writes the decimal string `decimal` with the given separators, and keeps every digit. */
export function formatDecimal(decimal: string, { decimalMark, groupSeparator }: NumberSeparators): string {
  const [integer = '', fraction] = decimal.replace('-', MINUS_SIGN).split('.');
  return groupDigits(integer, groupSeparator) + (fraction ? decimalMark + fraction : '');
}

function getAffixes(currency: string, style: MoneyStyle): Pick<MoneyParts, 'prefix' | 'suffix'> {
  const symbol = getCurrencySymbol(currency, style.localCurrency);
  if (style.symbolPosition === 'after') return { prefix: '', suffix: NO_BREAK_SPACE + symbol };
  const hasSpace = style.symbolPosition === 'beforeWithSpace' || symbol.length > 1;
  return { prefix: hasSpace ? symbol + NO_BREAK_SPACE : symbol, suffix: '' };
}

export function getMoneyParts(
  minorUnits: number,
  currency: string,
  style: MoneyStyle,
  options: MoneyOptions = {},
): MoneyParts {
  const { prefix, suffix } = getAffixes(currency, style);
  if (style.isHidden && !options.isAlwaysVisible) {
    return { sign: '', prefix, integer: HIDDEN_DIGITS, fraction: '', suffix };
  }

  const digitCount = getMinorDigits(currency);
  const magnitude = Math.round(Math.abs(minorUnits));
  const digits = String(magnitude).padStart(digitCount + 1, '0');
  const integerLength = digits.length - digitCount;
  const fractionDigits = digits.slice(integerLength);
  const hasFraction = options.dropsZeroFraction ? Number(fractionDigits) > 0 : digitCount > 0;
  return {
    sign: magnitude === 0 ? '' : formatSign(minorUnits, options.sign),
    prefix,
    integer: groupDigits(digits.slice(0, integerLength), style.groupSeparator),
    fraction: hasFraction ? style.decimalMark + fractionDigits : '',
    suffix,
  };
}

export function joinMoneyParts({ sign, prefix, integer, fraction, suffix }: MoneyParts): string {
  return sign + prefix + integer + fraction + suffix;
}
