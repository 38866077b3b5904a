import { countDaysBetween } from '../dates/calendar';
import { readCurrencyCode } from './amountText';
import type { DateReadings } from './dateText';
import type { DateOrder, RawEntry, Resolution, StatementOptions } from './types';

interface DatedEntry {
  entry: RawEntry;
  dates: DateReadings;
}

const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
const MAX_AMBIGUOUS_DAY = 12;
const MIN_DISTINCT_DAY_COUNT = 3;

function measureSpan(readings: readonly DateReadings[], order: DateOrder): number {
  let startDate = '';
  let endDate = '';
  for (const { [order]: date } of readings) {
    if (date && (!startDate || date < startDate)) startDate = date;
    if (date && date > endDate) endDate = date;
  }
  return startDate ? countDaysBetween(startDate, endDate) : Number.MAX_SAFE_INTEGER;
}

/** Returns each of day-first and month-first that reads a date which the other cannot. */
function listProvenOrders(readings: readonly DateReadings[]): DateOrder[] {
  const orders: DateOrder[] = [];
  if (readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst)) orders.push('dayFirst');
  if (readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst)) orders.push('monthFirst');
  return orders;
}

/** Dotted dates are day-first by convention. Otherwise the file's currency and the period covered must both say so. */
function isConventionallyDayFirst({ date, currency }: RawEntry, readings: readonly DateReadings[]): boolean {
  if (/^\d+\./.test(date)) return true;
  const code = readCurrencyCode(currency);
  if (!code || MONTH_FIRST_CURRENCIES.includes(code)) return false;
  const dayCount = new Set(readings.map(({ dayFirst }) => dayFirst)).size;
  return dayCount >= MIN_DISTINCT_DAY_COUNT && measureSpan(readings, 'dayFirst') <= MAX_AMBIGUOUS_DAY;
}

/** Most dates with a two-digit year are also valid year-first, so that order counts only if it fits better. */
function isYearFirstPlausible(readings: readonly DateReadings[], rivals: DateOrder[], example: string): boolean {
  if (!readings.every(({ yearFirst }) => yearFirst)) return false;
  const span = measureSpan(readings, 'yearFirst');
  const rivalSpan = Math.min(...rivals.map((order) => measureSpan(readings, order)));
  return span < rivalSpan || (span === rivalSpan && example.includes('-'));
}

/** Chooses one date order for the file. `contextDates` are its other dates, consulted if `entries` prove nothing. */
export function resolveDateOrder(
  entries: readonly DatedEntry[],
  contextDates: readonly DateReadings[],
  { answers, currency }: StatementOptions,
): Resolution<DateOrder> {
  const dependentEntries = entries.filter(
    ({ dates }) => dates.dayFirst !== dates.monthFirst || (dates.yearFirst && dates.yearFirst !== dates.dayFirst),
  );
  const example = (dependentEntries.find(({ dates }) => dates.dayFirst && dates.monthFirst) ?? dependentEntries[0])
    ?.entry;
  if (!example) return { value: 'dayFirst' };

  const readings = dependentEntries.map(({ dates }) => dates);
  const defaultOrders: DateOrder[] = currency === 'USD' ? ['monthFirst', 'dayFirst'] : ['dayFirst', 'monthFirst'];
  let choices = listProvenOrders(readings);
  if (readings.every(({ dayFirst, monthFirst }) => dayFirst === monthFirst)) choices = ['dayFirst'];
  if (choices.length === 0) choices = listProvenOrders(contextDates);
  if (choices.length === 0) choices = isConventionallyDayFirst(example, readings) ? ['dayFirst'] : defaultOrders;
  choices.sort((left, right) => measureSpan(readings, left) - measureSpan(readings, right));
  if (isYearFirstPlausible(readings, choices, example.date)) {
    choices = [...choices.filter((order) => readings.every((dates) => dates[order])), 'yearFirst'];
    choices.sort((left, right) => measureSpan(readings, left) - measureSpan(readings, right));
  }

  const [value = 'dayFirst'] = choices;
  if (choices.length === 1) return { value };
  if (answers?.dateOrder && choices.includes(answers.dateOrder)) return { value: answers.dateOrder };
  return { value, ambiguity: { code: 'dateOrder', choices, lineNumber: example.lineNumber, value: example.date } };
}
