import { addDays, addMonths } from '../dates/calendar';
import { readInteger } from './numbers';
import { type Match, readNumericTerm, skipTerm, type Token } from './tokens';

interface Duration {
  dayCount: number;
  monthCount: number;
}

const DAYS_IN_WEEK = 7;
const MAX_UNIT_COUNT = 365;
/** Years, months and days. */
const MAX_DURATION_PARTS = 3;

/** Monday is 1 and Sunday is 7. */
function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || DAYS_IN_WEEK;
}

function readUnit(tokens: Token[], index: number, count: number): Match<Duration> | undefined {
  const days = readNumericTerm(tokens, index, 'dayUnit');
  if (days) return { value: { dayCount: days.value * count, monthCount: 0 }, end: days.end };
  const months = readNumericTerm(tokens, index, 'monthUnit');
  return months && { value: { dayCount: 0, monthCount: months.value * count }, end: months.end };
}

/** Reads "a week" or "2 weeks and 3 days" as a negative duration. */
function readElapsedDuration(
  tokens: Token[],
  start: number,
  partLimit = MAX_DURATION_PARTS,
): Match<Duration> | undefined {
  const article = tokens[start]?.terms.indefiniteArticle;
  const count = readInteger(tokens, start) ?? (article && { value: 1, end: article.end });
  const part = count && count.value <= MAX_UNIT_COUNT ? readUnit(tokens, count.end, -count.value) : undefined;
  if (!part || partLimit === 1) return part;
  const rest = readElapsedDuration(tokens, skipTerm(tokens, part.end, 'numberConnector'), partLimit - 1);
  if (!rest) return part;
  const dayCount = part.value.dayCount + rest.value.dayCount;
  return { value: { dayCount, monthCount: part.value.monthCount + rest.value.monthCount }, end: rest.end };
}

/** Reads "3 days ago" or "hace 3 días". */
function readAgo(tokens: Token[], start: number): Match<Duration> | undefined {
  const durationStart = skipTerm(tokens, start, 'ago');
  const duration = readElapsedDuration(tokens, durationStart);
  if (!duration) return undefined;
  const end = skipTerm(tokens, duration.end, 'ago');
  return durationStart > start || end > duration.end ? { value: duration.value, end } : undefined;
}

/** Reads "last week" or "mois dernier" as an offset from the reference date. */
export function readPeriodOffset(tokens: Token[], start: number): Match<Duration> | undefined {
  const leadingModifier = readNumericTerm(tokens, start, 'dateModifier');
  if (leadingModifier) return readUnit(tokens, leadingModifier.end, leadingModifier.value);
  const trailingModifier = readNumericTerm(tokens, start + 1, 'dateModifier');
  const period = trailingModifier && readUnit(tokens, start, trailingModifier.value);
  return period && { value: period.value, end: trailingModifier.end };
}

/** Reads "yesterday", "3 days ago" or "last month". */
export function readRelativeDate(tokens: Token[], start: number, referenceDate: string): Match<string> | undefined {
  const day = readNumericTerm(tokens, start, 'relativeDay');
  if (day) return { value: addDays(referenceDate, day.value), end: day.end };
  const offset = readAgo(tokens, start) ?? readPeriodOffset(tokens, start);
  if (!offset) return undefined;
  return { value: addDays(addMonths(referenceDate, offset.value.monthCount), offset.value.dayCount), end: offset.end };
}

/** Reads "Friday", "last Friday" or "Friday last week". A plain weekday is the latest one up to `referenceDate`. */
export function readWeekdayDate(tokens: Token[], start: number, referenceDate: string): Match<string> | undefined {
  const leadingWeek = readPeriodOffset(tokens, start);
  const leadingModifier = readNumericTerm(tokens, start, 'dateModifier');
  const weekdayStart = leadingWeek ? skipTerm(tokens, leadingWeek.end, 'datePreposition') : leadingModifier?.end;
  const weekday =
    readNumericTerm(tokens, start, 'weekday') ?? readNumericTerm(tokens, weekdayStart ?? start, 'weekday');
  if (!weekday) return undefined;

  const offsetInWeek = weekday.value - getWeekday(referenceDate);
  const week = leadingWeek ?? readPeriodOffset(tokens, skipTerm(tokens, weekday.end, 'dateConnector'));
  if (week?.value.monthCount === 0) {
    return { value: addDays(referenceDate, week.value.dayCount + offsetInWeek), end: Math.max(week.end, weekday.end) };
  }

  const modifier = leadingModifier ?? readNumericTerm(tokens, weekday.end, 'dateModifier');
  let dayCount = offsetInWeek > 0 ? offsetInWeek - DAYS_IN_WEEK : offsetInWeek;
  if (modifier?.value === 1) dayCount += DAYS_IN_WEEK;
  if (modifier?.value === -1 && dayCount === 0) dayCount = -DAYS_IN_WEEK;
  return { value: addDays(referenceDate, dayCount), end: Math.max(modifier?.end ?? 0, weekday.end) };
}
