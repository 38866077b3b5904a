import { isValidDate } from '../dates/calendar';
import { getDayInMonth, readDay, readNumericDate, readWrittenDate } from './calendarDates';
import type { PhraseContext } from './phraseContext';
import { readPeriodOffset, readRelativeDate, readWeekdayDate } from './relativeDates';
import {
  followsTerm,
  isContentWord,
  isInsideCompound,
  isSymbol,
  isTitleCase,
  isVenueNoun,
  type Match,
  PAYEE_PREPOSITIONS,
  scanTokens,
  selectBest,
  skipTerm,
  type Span,
  type Token,
} from './tokens';

export type FoundDate = Span & Match<string>;

/** Every day of the month occurs within these offsets from the current month. */
const RECENT_MONTH_OFFSETS = [0, -1, -2];

/** Reads "the 5th" or "the 5th of last month", but not the ordinal of "5th Avenue Deli". */
function readDayOfMonth(tokens: Token[], start: number, context: PhraseContext): Match<string> | undefined {
  const { referenceDate } = context;
  const day = readDay(tokens, start, context);
  if (!day) return undefined;
  const isNumericOrdinal = day.isOrdinal && tokens[start]?.kind === 'number' && tokens[start + 1]?.kind === 'word';
  if (!isNumericOrdinal && !followsTerm(tokens, start, ['dayMarker'])) return undefined;

  const month = readPeriodOffset(tokens, skipTerm(tokens, day.end, 'dateConnector'));
  const hasFullMarker = tokens[start - 2]?.terms.dayMarker?.end === start; // "on the", "el día"
  const mayBeName = isContentWord(tokens[day.end]) || followsTerm(tokens, start - 1, ['venuePreposition']);
  if (!month && mayBeName && !(hasFullMarker && tokens[start]?.kind === 'number')) return undefined;

  const date = month
    ? getDayInMonth(day.value, month.value.monthCount, referenceDate)
    : RECENT_MONTH_OFFSETS.map((offset) => getDayInMonth(day.value, offset, referenceDate)).find(
        (candidate) => candidate !== undefined && candidate <= referenceDate,
      );
  return date === undefined ? undefined : { value: date, end: month?.end ?? day.end };
}

/** Reads a date that names its day of the month. A weekday before it is redundant: "Friday, 15 January". */
function readCalendarDate(
  tokens: Token[],
  start: number,
  hasPreposition: boolean,
  context: PhraseContext,
): Match<string> | undefined {
  let index = skipTerm(tokens, start, 'weekday');
  if (index > start) index = skipTerm(tokens, isSymbol(tokens[index], ',') ? index + 1 : index, 'dayMarker');
  return (
    readNumericDate(tokens, index, hasPreposition, context) ??
    readWrittenDate(tokens, index, context) ??
    readDayOfMonth(tokens, index, context)
  );
}

/** Returns whether the single date word at `index` starts a payee: "at the Sunday Market", "na Quinta do Lago". */
function isPayeeStart(tokens: Token[], index: number, hasPreposition: boolean): boolean {
  if (
    tokens[index]?.terms.weekday &&
    !hasPreposition &&
    isVenueNoun(tokens[index + 1]) &&
    !isContentWord(tokens[index + 2])
  )
    return true;
  const nameStart = tokens[index - 1]?.terms.article ? index - 1 : index;
  if (!followsTerm(tokens, nameStart, PAYEE_PREPOSITIONS)) return false;
  if (nameStart < index) return true;
  const next = tokens[skipTerm(tokens, index + 1, 'genitivePreposition')];
  return isContentWord(next) && (!hasPreposition || isTitleCase(tokens[index]));
}

function readDate(tokens: Token[], start: number, context: PhraseContext): FoundDate | undefined {
  if (isInsideCompound(tokens, start)) return undefined;
  const index = skipTerm(tokens, start, 'datePreposition');
  const hasPreposition = index > start;
  const date =
    readCalendarDate(tokens, index, hasPreposition, context) ??
    readWeekdayDate(tokens, index, context.referenceDate) ??
    readRelativeDate(tokens, index, context.referenceDate);
  if (!date || !isValidDate(date.value) || isInsideCompound(tokens, date.end)) return undefined;
  if (date.end === index + 1 && isPayeeStart(tokens, index, hasPreposition)) return undefined;
  // "at 7/11" and "at Next Friday" start with the payee.
  const mayBePayee = tokens[start]?.kind === 'number' || tokens[start]?.terms.dateModifier;
  if (mayBePayee && followsTerm(tokens, start, ['venuePreposition'])) return undefined;
  return { value: date.value, start, end: skipTerm(tokens, date.end, 'dayPeriod') };
}

/** Returns the first date in `tokens`. A lone weekday may be part of a name, so any other date outranks it. */
export function findDate(tokens: Token[], context: PhraseContext): FoundDate | undefined {
  const dates = scanTokens(tokens, (start) => readDate(tokens, start, context));
  return selectBest(dates, ({ start, end }) => (tokens[start]?.terms.weekday?.end === end ? 1 : 2));
}
