import { readDigits, readSpokenNumber } from './numbers';
import { hasTerm, isContentWord, isInsideCompound, isSymbol, skipTerm, type Span, type Token } from './tokens';

const HOUR_PATTERN = /^([01]?\d|2[0-4])(\.[0-5]\d)?$/;

function isMinutes(tokens: Token[], index: number): boolean {
  return tokens[index]?.isJoined === true && tokens[index].word.length === 2 && readDigits(tokens, index) !== undefined;
}

/** Returns the index after "7pm", "19:30", "19h30" or "seven thirty pm". */
function findClockTimeEnd(tokens: Token[], start: number, hasHourMarker: boolean): number | undefined {
  const token = tokens[start];
  const hour = token?.kind === 'number' ? { value: token.word, end: start + 1 } : readSpokenNumber(tokens, start);
  if (!hour || !HOUR_PATTERN.test(hour.value)) return undefined;

  let digitsEnd = hour.end;
  while (isSymbol(tokens[digitsEnd], ':') && isMinutes(tokens, digitsEnd + 1)) digitsEnd += 2;
  const suffixEnd = skipTerm(tokens, digitsEnd, 'timeSuffix');
  const end = isMinutes(tokens, suffixEnd) ? suffixEnd + 1 : suffixEnd;
  if (isInsideCompound(tokens, end)) return undefined;
  const isMarkedHour = hasHourMarker && !hasTerm(tokens[end], ['currencyName', 'currencySymbol']);
  return end > hour.end || isMarkedHour ? skipTerm(tokens, end, 'dayPeriod') : undefined;
}

/** Reads a time of day. A transaction stores none, but it must not become the amount or a part of the payee. */
export function readTime(tokens: Token[], start: number): Span | undefined {
  const hourMarker = tokens[start]?.terms.hourMarker;
  const timeStart = hourMarker?.end ?? skipTerm(tokens, start, 'timePreposition');
  const clockTimeEnd = findClockTimeEnd(tokens, timeStart, hourMarker !== undefined);
  if (clockTimeEnd) return { start, end: clockTimeEnd };

  // "at noon" and "in the morning" are times; "at Night Market" and a lone "morning" are not.
  const period = tokens[timeStart]?.terms.dayPeriod;
  return period && period.end > start + 1 && !isContentWord(tokens[period.end])
    ? { start, end: period.end }
    : undefined;
}
