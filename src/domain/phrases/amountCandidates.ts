import { getMinorDigits } from '../money/currencies';
import { isNameStart, readCurrencyPrefix, readCurrencySuffix, resolveCurrency } from './currencyTerms';
import type { TermCategory } from './lexicon';
import { readInteger, readSpokenCents, readSpokenNumber } from './numbers';
import type { PhraseContext } from './phraseContext';
import {
  hasTerm,
  isContentWord,
  isInsideCompound,
  isSymbol,
  type Match,
  skipTerm,
  type Span,
  type Token,
} from './tokens';

export type Sign = '+' | '-';

/** A number that may be the amount. Its value is `numberText` × `factor` + `cents` / 100. */
export interface AmountCandidate extends Span {
  /** The digits as typed, or a decimal string if `isSpoken`. */
  numberText: string;
  isSpoken: boolean;
  factor: number;
  cents: number;
  /** Set if the phrase marks the number as money. */
  currency?: string;
  sign?: Sign;
}

interface Unit {
  currency: string;
  factor: number;
  end: number;
}

function readSign(tokens: Token[], index: number): Sign | undefined {
  if (isSymbol(tokens[index], '+')) return '+';
  return isSymbol(tokens[index], '-−–') ? '-' : undefined;
}

/** The symbols of "Asda - 9.99" and "Disney+ 7.99" are not signs. */
function readLeadingSign(tokens: Token[], index: number): Sign | undefined {
  const isAttached = !tokens[index]?.isJoined && tokens[index + 1]?.isJoined;
  return index === 0 || isAttached ? readSign(tokens, index) : undefined;
}

/** Reads digits, with spaces between their groups unless the first group may end a name: "Studio 54 120". */
function readWrittenNumber(tokens: Token[], start: number, hasPrefix: boolean, context: PhraseContext): Match<string> {
  let value = tokens[start]?.word ?? '';
  let end = start + 1;
  while (tokens[end]?.kind === 'number' && /^[1-9]\d{0,2}( \d{3})*$/.test(value)) {
    const group = tokens[end]?.word ?? '';
    const mayEndName = !hasPrefix && context.decimalMark === '.' && isContentWord(tokens[start - 1]);
    if (!/^\d{3}([.,]\d+)?$/.test(group) || (mayEndName && !group.startsWith('0'))) break;
    value += ` ${group}`;
    end += 1;
  }
  return { value, end };
}

/** Reads the count of "a dollar", "tenner" and "half a grand". */
function readUnitCount(tokens: Token[], start: number): Match<string> | undefined {
  const fraction = tokens[start]?.terms.fraction;
  if (fraction && hasTerm(tokens[fraction.end], ['scale', 'multiplier'])) return fraction;
  const end = skipTerm(tokens, start, 'indefiniteArticle');
  const unit = tokens[end];
  const hasUnit = end > start && hasTerm(unit, ['currencyName', 'multiplier']);
  return hasUnit || unit?.terms.banknote ? { value: '1', end } : undefined;
}

function readUnitTerm(
  tokens: Token[],
  index: number,
  category: TermCategory,
  context: PhraseContext,
): Match<string> | undefined {
  const term = tokens[index]?.terms[category];
  return term && !isNameStart(tokens, index, term.end, context) ? term : undefined;
}

function readMultiplier(tokens: Token[], index: number, context: PhraseContext): Match<string> | undefined {
  // French "cents" is both a scale and a minor unit; after digits it is the minor unit.
  if (tokens[index]?.terms.minorUnit) return undefined;
  return readUnitTerm(tokens, index, 'multiplier', context) ?? readUnitTerm(tokens, index, 'scale', context);
}

function readUnit(tokens: Token[], index: number, context: PhraseContext): Unit | undefined {
  const banknote = tokens[index]?.terms.banknote;
  if (banknote) return { currency: context.homeCurrency, factor: Number(banknote.value), end: banknote.end };

  const genitiveEnd = skipTerm(tokens, index, 'genitivePreposition'); // "un millón de pesos"
  const currency = readCurrencySuffix(tokens, tokens[genitiveEnd]?.terms.currencyName ? genitiveEnd : index, context);
  if (currency) return { currency: currency.value, factor: 1, end: currency.end };

  const minorUnit = readUnitTerm(tokens, index, 'minorUnit', context);
  return minorUnit && { currency: resolveCurrency(minorUnit, context).value, factor: 0.01, end: minorUnit.end };
}

/** Reads a unit that repeats or narrows the currency before the number: "£1.50p", "$20 CAD". */
function readRedundantUnit(
  tokens: Token[],
  index: number,
  prefix: Match<string>,
  context: PhraseContext,
): Unit | undefined {
  const unit = readUnit(tokens, index, context);
  const candidateCodes = tokens[prefix.end - 1]?.terms.currencySymbol?.value ?? prefix.value;
  return unit && candidateCodes.includes(unit.currency) ? { ...unit, factor: 1 } : undefined;
}

/** Reads the minor units after a major unit: "three pounds fifty", "5 dollars and 5 cents", "3€50". */
function readCents(tokens: Token[], { currency, factor, end: start }: Unit): Match<number> | undefined {
  if (factor !== 1 || getMinorDigits(currency) !== 2) return undefined;
  const half = tokens[start]?.terms.plusHalf;
  if (half) return { value: 50, end: half.end };

  const index = skipTerm(tokens, start, 'minorConnector');
  const cents = readSpokenCents(tokens, index) ?? readInteger(tokens, index);
  const value = Number(cents?.value);
  if (!cents || value > 99) return undefined;
  const next = tokens[cents.end];
  if (next?.terms.minorUnit) return { value, end: next.terms.minorUnit.end };

  const isQuantity =
    hasTerm(next, ['measure', 'currencyName']) || isSymbol(next, '%') || (value < 10 && isContentWord(next));
  return isQuantity || isInsideCompound(tokens, cents.end) ? undefined : { value, end: cents.end };
}

/** Reads `[sign] [currency] [sign] number [multiplier] [unit] [cents]`. */
export function readAmountCandidate(
  tokens: Token[],
  start: number,
  context: PhraseContext,
): AmountCandidate | undefined {
  const leadingSign = readLeadingSign(tokens, start);
  const prefixStart = leadingSign ? start + 1 : start;
  const prefix = readCurrencyPrefix(tokens, prefixStart, context);
  const innerSign = prefix && readSign(tokens, prefix.end);
  const numberStart = (prefix?.end ?? prefixStart) + (innerSign ? 1 : 0);

  const isSpoken = tokens[numberStart]?.kind !== 'number';
  const number = isSpoken
    ? (readUnitCount(tokens, numberStart) ?? readSpokenNumber(tokens, numberStart))
    : readWrittenNumber(tokens, numberStart, prefix !== undefined, context);
  if (!number) return undefined;

  const multiplier = readMultiplier(tokens, number.end, context);
  const unitStart = multiplier?.end ?? number.end;
  const unit = prefix ? readRedundantUnit(tokens, unitStart, prefix, context) : readUnit(tokens, unitStart, context);
  const cents = unit && /^\d+$/.test(number.value) ? readCents(tokens, unit) : undefined;
  return {
    start,
    end: cents?.end ?? unit?.end ?? unitStart,
    numberText: number.value,
    isSpoken,
    factor: Number(multiplier?.value ?? 1) * (unit?.factor ?? 1),
    cents: cents?.value ?? 0,
    currency: unit?.currency ?? prefix?.value,
    sign: leadingSign ?? innerSign,
  };
}
