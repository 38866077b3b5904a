import { addDays, buildDate, isValidDate } from '../dates/calendar';
import { normalizeText } from '../text';
import { compileExactPattern } from './patterns';
import type { DateOrder } from './types';

/** The date that a text denotes under each order in which it is valid. */
export type DateReadings = Partial<Record<DateOrder, string>>;

const MAX_TEXT_LENGTH = 64;
const TWO_DIGIT_YEAR_PIVOT = 70;
const SPREADSHEET_EPOCH = '1899-12-30';

const MONTH_PATTERNS = [
  'jan(uary?|uari|v|vier|eiro|ner)?|ene(ro)?|gen(naio)?|sty(cznia)?|oca(k)?|янв.*',
  'feb(r|ruary?|ruari|rero|braio)?|fev(r|rier|ereiro)?|lut(ego)?|şub(at)?|фев.*',
  'mar(ch|z|s|zo|ço|ts?|ca)?|mrz|maerz|mrt|maart|мар.*',
  'apr(ile?)?|avr(il)?|abr(il)?|kwi(etnia)?|nis(an)?|апр.*',
  'may(o|ıs|is)?|maio?|mei|maja?|mag(gio)?|ма[йя]',
  'jun(e|i|io|ho)?|juin|giu(gno)?|cze(rwca)?|haz(iran)?|июн.*',
  'jul(y|i|io|ho)?|juil(let)?|lug(lio)?|lip(ca)?|tem(muz)?|июл.*',
  'aug(ust|usti|ustus)?|août?|ago(sto)?|sie(rpnia)?|ağu(stos)?|авг.*',
  'sep(t|tember|tembre|tiembre)?|set(embro|tembre|iembre)?|wrz(eśnia)?|eyl(ül)?|сен.*',
  'o[ck]t(ober|obre|ubre)?|out(ubro)?|ott(obre)?|paź(dziernika)?|eki(m)?|окт.*',
  'nov(ember|embre|iembre|embro)?|lis(topada)?|kas(ım|im)?|ноя.*',
  'de[czs](ember|embre|embro)?|dic(iembre|embre)?|gru(dnia)?|ara(lık|lik)?|дек.*',
].map(compileExactPattern);

const LEADING_TIME = /^\d{1,2}:\d{2}(:\d{2})?( ?[ap]m)?,? /;
const TRAILING_TIME =
  /(t|,? (at |- )?|[-_:])\d{1,2}[:h]\d{2}([:.,]\d+)*( ?[ap]\.?m\.?)?( ?[a-z]{1,4})?( ?[-+][\d:]+)?$/;
const TIME_BEFORE_YEAR = / \d{2}:\d{2}:\d{2}( [a-z]{1,4})?( ?[-+][\d:]+)?(?= \d{4}$)/;
const LEADING_WEEKDAY = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|mo|di|mi|do|fr|sa|so)\.?,? /;
const NUMERIC_DATE = /^(\d{1,4}) ?[-/. 年] ?(\d{1,2}) ?[-/.' 月] ?(\d{1,4})[.日]?( \d{1,2}\.\d{2}(\.\d{2})?)?$/;
const COMPACT_DATE = /^((?:19|20)\d{2})(\d{2})(\d{2})(t?\d{4}(\d{2})?([.:]\d+)?z?)? ?(\[.*\])?$/;
const FILLER_WORD = /^(st|nd|rd|th|er|of|de|del|r|г)$/;

function composeDate(yearText: string, month: string | number, dayText: string): string | undefined {
  if (yearText.length === 3 || dayText.length > 2) return undefined;
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length <= 2 ? century : 0);
  const date = buildDate({ year, month: Number(month), day: Number(dayText) });
  return isValidDate(date) ? date : undefined;
}

function buildFixedReadings(date: string | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function readNumericDate([, first = '', second = '', third = '']: string[]): DateReadings {
  if (first.length === 4) return buildFixedReadings(composeDate(first, second, third));
  return {
    dayFirst: composeDate(third, second, first),
    monthFirst: composeDate(third, first, second),
    yearFirst: first.length === 2 ? composeDate(first, second, third) : undefined,
  };
}

function readNamedMonthDate(text: string): string | undefined {
  const [first = '', second = '', ...otherNumbers] = text.match(/\d+/g) ?? [];
  const [word, ...otherWords] = (text.match(/[^-\d ,./']+/g) ?? []).filter((token) => !FILLER_WORD.test(token));
  if (!word || otherWords.length > 0 || otherNumbers.length > 0) return undefined;
  const month = MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
  if (first.length === 4) return composeDate(first, month, second);
  return second.length >= 2 ? composeDate(second, month, first) : undefined;
}

function readSpelledDate(text: string): DateReadings {
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return {};
  const dateText = normalizeText(text)
    .replace(/[\u200E\u200F]/g, '')
    .replace(LEADING_WEEKDAY, '')
    .replace(LEADING_TIME, '')
    .replace(TIME_BEFORE_YEAR, '')
    .replace(TRAILING_TIME, '');
  const match = NUMERIC_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText);
  return match ? readNumericDate(match) : buildFixedReadings(readNamedMonthDate(dateText));
}

export function hasDateReading(readings: DateReadings): boolean {
  return Boolean(readings.dayFirst ?? readings.monthFirst ?? readings.yearFirst);
}

/** Returns whether `text` is recognisable as a date without knowing its column. */
export function isDateText(text: string): boolean {
  return hasDateReading(readSpelledDate(text));
}

/** Reads the value of a date field as printed, ignoring time and zone. Also accepts serial numbers and bare digits. */
export function readDateText(text: string): DateReadings {
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return buildFixedReadings(addDays(SPREADSHEET_EPOCH, parseInt(text, 10)));
  const readings = readSpelledDate(text);
  if (hasDateReading(readings)) return readings;
  const match = /^(\d{2})(\d{2})((?:19|20)?\d{2})$/.exec(text);
  return match ? readNumericDate(match) : {};
}
