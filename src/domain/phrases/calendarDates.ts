import { addMonths, buildDate, isValidDate, splitDate } from '../dates/calendar';
import { readCurrencySuffix } from './currencyTerms';
import { readCardinal, readDigits, readInteger, readSpokenCents } from './numbers';
import type { PhraseContext } from './phraseContext';
import { hasTerm, isSymbol, type Match, readNumericTerm, skipTerm, type Token } from './tokens';

export interface DayMatch extends Match<number> {
  isOrdinal: boolean;
}

/** The longest gap between two leap years. */
const MAX_LOOKBACK_YEARS = 8;
const MAX_DAY = 31;
const MIN_YEAR = 1900;

/** Returns the latest occurrence of `day` in `month` on or before `referenceDate`, unless `year` is given. */
function resolveDate(day: number, month: number, year: number | undefined, referenceDate: string): string | undefined {
  if (year !== undefined) return [buildDate({ year, month, day })].find(isValidDate);
  const referenceYear = splitDate(referenceDate).year;
  for (let yearCount = 0; yearCount <= MAX_LOOKBACK_YEARS && month <= 12 && day <= MAX_DAY; yearCount += 1) {
    const date = buildDate({ year: referenceYear - yearCount, month, day });
    if (date <= referenceDate && isValidDate(date)) return date;
  }
  return undefined;
}

/** Returns `day` of the month that is `monthOffset` months from `referenceDate`, if that month has it. */
export function getDayInMonth(day: number, monthOffset: number, referenceDate: string): string | undefined {
  const { year, month } = splitDate(addMonths(referenceDate, monthOffset));
  return resolveDate(day, month, year, referenceDate);
}

/** A two-digit year is at most one year after `referenceDate`. */
function expandYear(digits: string, referenceDate: string): number {
  if (digits.length !== 2) return Number(digits);
  const latestYear = splitDate(referenceDate).year + 1;
  return latestYear - ((latestYear - Number(digits)) % 100);
}

/** Returns whether the number between `start` and `end` has a currency, as in "$12 December 27". */
function isPrice(tokens: Token[], start: number, end: number, context: PhraseContext): boolean {
  const followsCurrency = hasTerm(tokens[start - 1], ['currencySymbol', 'currencyCode']);
  if (followsCurrency && (tokens[start]?.isJoined || tokens[start - 2]?.kind !== 'number')) return true;
  return hasTerm(tokens[end], ['minorUnit']) || readCurrencySuffix(tokens, end, context) !== undefined;
}

export function readDay(tokens: Token[], start: number, context: PhraseContext): DayMatch | undefined {
  const ordinal = readNumericTerm(tokens, start, 'ordinal');
  if (ordinal) return { ...ordinal, isOrdinal: true };
  const day = readInteger(tokens, start);
  if (!day || day.value < 1 || day.value > MAX_DAY || isPrice(tokens, start, day.end, context)) return undefined;
  const end = tokens[day.end]?.isJoined ? skipTerm(tokens, day.end, 'ordinalSuffix') : day.end;
  return { value: day.value, end, isOrdinal: end > day.end };
}

function skipSeparator(tokens: Token[], index: number): number {
  const isSeparator = isSymbol(tokens[index], '.-/') && tokens[index]?.isJoined;
  return isSeparator ? index + 1 : skipTerm(tokens, index, 'dateConnector');
}

/** Reads a year dictated in two halves: "twenty twenty six". */
function readSpokenYear(tokens: Token[], start: number): Match<number> | undefined {
  const century = readCardinal(tokens, start);
  const rest = century && readSpokenCents(tokens, century.end);
  return rest && { value: Number(`${century.value}${rest.value}`), end: rest.end };
}

function readYear(
  tokens: Token[],
  dateStart: number,
  dateEnd: number,
  context: PhraseContext,
): Match<number> | undefined {
  const start = isSymbol(tokens[dateEnd], ",'’") ? dateEnd + 1 : skipSeparator(tokens, dateEnd);
  const year = readSpokenYear(tokens, start) ?? readInteger(tokens, start);
  if (!year || isPrice(tokens, start, year.end, context)) return undefined;
  const token = tokens[start];
  const isAbbreviated = token?.kind === 'number' && token.word.length === 2;
  const value = isAbbreviated ? expandYear(token.word, context.referenceDate) : year.value;
  const age = splitDate(context.referenceDate).year - value;
  const isRecent = age >= 0 && age <= MAX_LOOKBACK_YEARS;
  // The last number of "Tesco 24 Dec 25" and "rent 1 Jan 1950" is the amount, since the phrase has no other.
  const hasOtherNumber = tokens.some(
    (other, index) => (index < dateStart || index >= year.end) && (other.kind === 'number' || other.terms.cardinal),
  );
  const mayBeAmount = start === dateEnd && token?.kind === 'number' && !hasOtherNumber;
  const isYear = isAbbreviated
    ? token.isJoined || (isRecent && hasOtherNumber)
    : value >= MIN_YEAR && age >= -1 && (isRecent || !mayBeAmount);
  return isYear ? { value, end: year.end } : undefined;
}

function readDayAndMonth(
  tokens: Token[],
  start: number,
  context: PhraseContext,
): Match<{ day: number; month: number }> | undefined {
  const holiday = tokens[start]?.terms.holiday;
  if (holiday) return { value: splitDate(`0000-${holiday.value}`), end: holiday.end };

  const leadingDay = readDay(tokens, start, context);
  const month =
    (leadingDay && readNumericTerm(tokens, skipSeparator(tokens, leadingDay.end), 'month')) ??
    readNumericTerm(tokens, start, 'month');
  if (!month) return undefined;
  const trailingDay = readDay(tokens, skipTerm(tokens, skipSeparator(tokens, month.end), 'dayMarker'), context);
  if (!leadingDay)
    return trailingDay && { value: { day: trailingDay.value, month: month.value }, end: trailingDay.end };
  // French "sept" and Portuguese "dez" are both a number and a month.
  if (month.end <= leadingDay.end) return undefined;

  // In "12 December 27", one number is the amount.
  const prefersTrailingDay = trailingDay && (trailingDay.isOrdinal || context.dateOrder !== 'dayFirst');
  if (prefersTrailingDay && !leadingDay.isOrdinal) return undefined;
  return { value: { day: leadingDay.value, month: month.value }, end: month.end };
}

/** Reads a date with a month's name: "24 Dec", "the third of May 2026", "Jan 2, 2027". */
export function readWrittenDate(tokens: Token[], start: number, context: PhraseContext): Match<string> | undefined {
  const parts = readDayAndMonth(tokens, start, context);
  if (!parts) return undefined;
  const year = readYear(tokens, start, parts.end, context);
  const date = resolveDate(parts.value.day, parts.value.month, year?.value, context.referenceDate);
  return date === undefined ? undefined : { value: date, end: year?.end ?? parts.end };
}

function readNumericFields(
  tokens: Token[],
  start: number,
  hasPreposition: boolean,
  context: PhraseContext,
): Match<string[]> {
  const fields = tokens[start]?.word.split('.') ?? [];
  let end = start + 1;
  if (fields.length === 2) {
    // "5.1" is an amount. "on 5.1" is a date, and so is "5.1." where the decimal mark is a comma.
    const hasFinalDot = isSymbol(tokens[end], '.');
    const isDate = hasPreposition || (hasFinalDot && context.decimalMark === ',');
    return { value: isDate ? fields : [], end: hasFinalDot ? end + 1 : end };
  }
  while (fields.length <= 3 && isSymbol(tokens[end], '/-') && tokens[end]?.isJoined && readDigits(tokens, end + 1)) {
    fields.push(tokens[end + 1]?.word ?? '');
    end += 2;
  }
  return { value: fields, end };
}

function resolveNumericFields(
  [first = '', second = '', third]: string[],
  { dateOrder, referenceDate }: PhraseContext,
): string | undefined {
  if (third && third.length <= 2 && (first.length === 4 || dateOrder === 'yearFirst')) {
    return resolveDate(Number(third), Number(second), expandYear(first, referenceDate), referenceDate);
  }
  if (first.length > 2 || second.length > 2) return undefined;
  const year = third === undefined ? undefined : expandYear(third, referenceDate);
  const dayFirstDate = resolveDate(Number(first), Number(second), year, referenceDate);
  const monthFirstDate = resolveDate(Number(second), Number(first), year, referenceDate);
  return dateOrder === 'dayFirst' ? (dayFirstDate ?? monthFirstDate) : (monthFirstDate ?? dayFirstDate);
}

/** Reads "05/01", "5.1.2027" or "2027-01-05". The date order applies only if both readings exist. */
export function readNumericDate(
  tokens: Token[],
  start: number,
  hasPreposition: boolean,
  context: PhraseContext,
): Match<string> | undefined {
  if (tokens[start]?.kind !== 'number') return undefined;
  const { value: fields, end } = readNumericFields(tokens, start, hasPreposition, context);
  if (fields.length < 2 || fields.length > 3 || isPrice(tokens, start, end, context)) return undefined;
  const date = resolveNumericFields(fields, context);
  return date === undefined ? undefined : { value: date, end };
}
