import { AppError } from '../errors';
import { Decimal } from '../money/amounts';
import { getMinorDigits } from '../money/currencies';
import { type DecimalMark, parseAmount, parseDecimal } from '../money/parseAmount';
import { type AmountCandidate, readAmountCandidate, type Sign } from './amountCandidates';
import type { PhraseContext } from './phraseContext';
import {
  CUES,
  followsTerm,
  getSpanText,
  hasTerm,
  hasUpperCase,
  isContentWord,
  isInsideCompound,
  isSymbol,
  isTitleCase,
  PAYEE_PREPOSITIONS,
  scanTokens,
  selectBest,
  type Span,
  type Token,
} from './tokens';

export interface FoundAmount extends Span {
  currency: string;
  sign?: Sign;
  /** The unsigned amount. Absent if `error` is set. */
  magnitude?: string;
  error?: AppError;
}

/** Weights of the evidence that a number is the amount. */
const SCORES = {
  currency: 200,
  total: 50,
  bareNumber: 50,
  sign: 40,
  decimals: 30,
  priceContext: 12,
  spoken: -5,
  beforeWordOrNumber: -10,
  afterPayeePreposition: -45,
};

/** Currencies with a minor unit in ISO 4217 that prices do not use. */
const WHOLE_UNIT_CURRENCIES = ['ARS', 'COP', 'HUF', 'IDR'];
const MAX_IMPLIED_QUANTITY = 9;
const MAX_PARTY_SIZE = 4;

function isPlainInteger({ numberText, factor, currency, sign }: AmountCandidate): boolean {
  return !currency && !sign && factor === 1 && /^\d+$/.test(numberText);
}

/** Matches the numbers of "7-Eleven", "at 99 Ranch", "Five Guys" and "Capital One". */
function isPartOfName(tokens: Token[], { start, end, isSpoken }: AmountCandidate): boolean {
  if (isInsideCompound(tokens, start) || isSymbol(tokens[start - 1], '#')) return true;
  if ((isSpoken || isContentWord(tokens[end])) && followsTerm(tokens, start, PAYEE_PREPOSITIONS)) return true;
  const neighbors = [tokens[start - 1], tokens[end]];
  return (
    isSpoken && isTitleCase(tokens[end - 1]) && neighbors.some((token) => isTitleCase(token) && isContentWord(token))
  );
}

/** Matches the numbers of "un café", "dinner for 2" and "2 coffees at Nero". */
function isItemCount(tokens: Token[], { start, end, numberText }: AmountCandidate): boolean {
  const item = tokens[end];
  if (tokens[start]?.terms.indefiniteArticle?.end === end) return true;
  const followsPurpose = tokens[start - 1]?.terms.itemPreposition && followsTerm(tokens, start - 1, ['purpose']);
  if (followsPurpose && Number(numberText) <= MAX_PARTY_SIZE) return true;
  if (Number(numberText) > MAX_IMPLIED_QUANTITY || !isContentWord(item) || hasUpperCase(item)) return false;
  // In "5 greggs", the plural is the payee.
  const agreesInNumber = numberText === '1' || item?.word.endsWith('s') === true;
  return agreesInNumber && hasTerm(tokens[end + 1], [...PAYEE_PREPOSITIONS, 'article']);
}

function scoreCandidate(tokens: Token[], candidate: AmountCandidate): number {
  const { start, end, numberText, currency, sign, isSpoken } = candidate;
  const next = tokens[end];
  const isTotal = followsTerm(tokens, start, ['totalMarker']) || next?.terms.totalMarker?.end === tokens.length;
  const baseScore = (isTotal ? SCORES.total : 0) + (isSpoken ? SCORES.spoken : 0);
  const startsName = isTitleCase(next) && followsTerm(tokens, start, ['venuePreposition']);
  if (startsName && hasUpperCase(tokens[end - 1])) return 0; // "at 99 Cents Only"
  if (currency) return baseScore + SCORES.currency;

  if (next?.terms.measure || isSymbol(next, '%×') || isInsideCompound(tokens, end)) return 0;
  if (isSpoken && numberText === '0') return 0;
  const isInteger = isPlainInteger(candidate);
  if (isInteger && (isPartOfName(tokens, candidate) || isItemCount(tokens, candidate))) return 0;

  let score = baseScore + SCORES.bareNumber;
  if (sign) score += SCORES.sign;
  if (/[.,]/.test(numberText)) score += SCORES.decimals;
  if (hasTerm(next, PAYEE_PREPOSITIONS)) score += SCORES.priceContext;
  if (followsTerm(tokens, start, CUES)) score += SCORES.priceContext;
  if (isInteger && (isContentWord(next) || next?.kind === 'number')) score += SCORES.beforeWordOrNumber;
  if (followsTerm(tokens, start, PAYEE_PREPOSITIONS)) score += SCORES.afterPayeePreposition;
  return score;
}

/** Among equally plausible bare integers, the price is usually larger than a count or a number in a name. */
function getTieBreaker(candidate: AmountCandidate): number {
  return isPlainInteger(candidate) ? Number(candidate.numberText) : 0;
}

/** Returns the count that a unit price applies to, as in "3 coffees £2 each" and "3 x £2", or else 1. */
function findQuantity(tokens: Token[], price: AmountCandidate, candidates: AmountCandidate[]): number {
  const operator = tokens[price.start - 1];
  const isProduct = operator?.word === 'x' || isSymbol(operator, '×*');
  const count = candidates.find((candidate) => {
    if (candidate.end > price.start || !isPlainInteger(candidate)) return false;
    if (isProduct) return candidate.end === price.start - 1;
    return (
      tokens[price.end]?.terms.unitPriceMarker &&
      isContentWord(tokens[candidate.end]) &&
      !isPartOfName(tokens, candidate)
    );
  });
  return Number(count?.numberText ?? 1);
}

/** In a currency that has no decimals in practice, the mark of "45.000" or "45,000" separates thousands. */
function selectDecimalMark(
  { numberText, isSpoken }: AmountCandidate,
  currency: string,
  context: PhraseContext,
): DecimalMark {
  if (isSpoken) return '.';
  if (getMinorDigits(currency) > 0 && !WHOLE_UNIT_CURRENCIES.includes(currency)) return context.decimalMark;
  return numberText.includes('.') ? ',' : '.';
}

function computeMagnitude(
  candidate: AmountCandidate,
  quantity: number,
  currency: string,
  context: PhraseContext,
): string {
  const { numberText, factor, cents } = candidate;
  const decimalMark = selectDecimalMark(candidate, currency, context);
  const number = parseDecimal(numberText, decimalMark);
  const isLiteral = factor === 1 && cents === 0 && quantity === 1;
  if (isLiteral || number === undefined) return parseAmount(numberText, currency, decimalMark);
  const unitPrice = new Decimal(number).times(factor).plus(new Decimal(cents).dividedBy(100));
  return parseAmount(unitPrice.times(quantity).toFixed(), currency, '.');
}

/** Extends `end` over the rest of a mistyped number such as "£1o5" or "£5-10". "£5/month" is well formed. */
function findCompoundEnd(tokens: Token[], end: number): number {
  const isSeparator = tokens[end]?.kind === 'symbol' && tokens[end + 1]?.kind === 'word';
  return isInsideCompound(tokens, end) && !isSeparator ? findCompoundEnd(tokens, end + 1) : end;
}

/** Returns the number in `tokens` that is most likely the amount. */
export function findAmount(tokens: Token[], context: PhraseContext): FoundAmount | undefined {
  const candidates = scanTokens(tokens, (start) => readAmountCandidate(tokens, start, context));
  const orderedCandidates = [...candidates].sort((first, second) => getTieBreaker(second) - getTieBreaker(first));
  const candidate = selectBest(orderedCandidates, (option) => scoreCandidate(tokens, option));
  if (!candidate) return undefined;

  const { start, sign, currency = context.homeCurrency } = candidate;
  const amount = { start, end: findCompoundEnd(tokens, candidate.end), currency, sign };
  if (amount.end > candidate.end) {
    return { ...amount, error: new AppError('money.malformed', { text: getSpanText(tokens, amount, context.text) }) };
  }
  try {
    const quantity = findQuantity(tokens, candidate, candidates);
    return { ...amount, magnitude: computeMagnitude(candidate, quantity, currency, context) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { ...amount, error };
  }
}
