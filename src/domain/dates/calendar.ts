// A date is a local calendar string, `YYYY-MM-DD`, and a month is `YYYY-MM`. Arithmetic is done in UTC, where every
// day has 24 hours, so no result depends on the device's time zone.

export const DAY_IN_MS = 86_400_000;
export const MAX_DATE = '2999-12-31';

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

export function buildDate({ year, month, day }: DateParts): string {
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function splitDate(date: string): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns whether `text` is an existing date from 1900 to 2999. */
export function isValidDate(text: string): boolean {
  if (!/^(19|2\d)\d{2}-\d{2}-\d{2}$/.test(text)) return false;
  const { year, month, day } = splitDate(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): string {
  return buildDate({ year: instant.getFullYear(), month: instant.getMonth() + 1, day: instant.getDate() });
}

/** Returns the instant at which the device's clock shows `hour` on `date`. */
export function toLocalInstant(date: string, hour: number): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, hour);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_IN_MS).toISOString().slice(0, 10);
}

/** Keeps the day of the month, clamped to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  const { year, month, day } = splitDate(date);
  const monthIndex = year * 12 + month - 1 + monthCount;
  const target = { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
  return buildDate({ ...target, day: Math.min(day, countDaysInMonth(target.year, target.month)) });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_IN_MS;
}

/** Counts month boundaries from `start` to `end`, each a date or a month. */
export function countMonthsBetween(start: string, end: string): number {
  const startParts = splitDate(start);
  const endParts = splitDate(end);
  return (endParts.year - startParts.year) * 12 + endParts.month - startParts.month;
}
