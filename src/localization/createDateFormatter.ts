import type { TFunction } from 'i18next';

import { addDays, type DateRange, toLocalDate } from '../domain/dates/calendar';
import { getMonthRange } from '../domain/dates/months';
import type { Preferences } from '../domain/preferences/preferences';

/**
 * `relative`: "Yesterday", or else as `short`. `short`: "17 Jan". `weekday`: "Mon 18 Jan". These three add the year
 * when it is not the current one. `medium`: "17 Jan 2027". `long`: "17 January 2027". `numeric`: "17/01/2027".
 */
export type DateStyle = 'relative' | 'short' | 'weekday' | 'medium' | 'long' | 'numeric';

/** `long`: "January 2027". `heading`: the same, with a capital in every language. `name`: "January". `short`: "Jan". */
export type MonthStyle = 'heading' | 'long' | 'name' | 'short';

export interface DateFormatter {
  /** `style` defaults to `relative`. */
  formatDate(date: string, style?: DateStyle): string;
  formatDateRange(range: DateRange): string;
  /** `style` defaults to `long`. `long` and `name` give a date range when `monthStartDay` is not 1. */
  formatMonth(month: string, monthStartDay: number, style?: MonthStyle): string;
  /** "09:12", in the device's time zone. A string `instant` is in ISO 8601. */
  formatTime(instant: Date | string): string;
  /** "Today, 09:12". */
  formatInstant(instant: Date | string): string;
}

interface DateFormatterOptions {
  locale: string;
  dateOrder: Preferences['dateOrder'];
  today: string;
  t: TFunction;
}

const PATTERNS = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthWithYear: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  shortMonthName: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type PatternName = keyof typeof PATTERNS;

/** Of the supported languages, only English writes a month's name either before or after the day. */
function getDateLocale(locale: string, dateOrder: Preferences['dateOrder']): string {
  if (dateOrder === 'system' || !locale.startsWith('en')) return locale;
  return dateOrder === 'dayFirst' ? 'en-GB' : 'en-US';
}

export function createDateFormatter({ locale, dateOrder, today, t }: DateFormatterOptions): DateFormatter {
  const dateLocale = getDateLocale(locale, dateOrder);
  const dateFormats: Partial<Record<PatternName, Intl.DateTimeFormat>> = {};
  let timeFormat: Intl.DateTimeFormat | undefined;
  const relativeNames = new Map<string, string>([
    [addDays(today, -1), t('common.dates.yesterday')],
    [today, t('common.dates.today')],
    [addDays(today, 1), t('common.dates.tomorrow')],
  ]);

  function isInCurrentYear(date: string): boolean {
    return date.slice(0, 4) === today.slice(0, 4);
  }

  function applyPattern(date: string, name: PatternName): string {
    const format = (dateFormats[name] ??= new Intl.DateTimeFormat(dateLocale, { ...PATTERNS[name], timeZone: 'UTC' }));
    return format.format(Date.parse(date));
  }

  function formatNumericDate(date: string): string {
    if (dateOrder === 'system') return applyPattern(date, 'numeric');
    if (dateOrder === 'yearFirst') return date;
    const [year, month, day] = date.split('-');
    return dateOrder === 'dayFirst' ? `${day}/${month}/${year}` : `${month}/${day}/${year}`;
  }

  function formatDate(date: string, style: DateStyle = 'relative'): string {
    switch (style) {
      case 'relative':
        return relativeNames.get(date) ?? formatDate(date, 'short');
      case 'short':
        return applyPattern(date, isInCurrentYear(date) ? 'short' : 'medium');
      case 'weekday':
        return applyPattern(date, isInCurrentYear(date) ? 'weekday' : 'weekdayWithYear');
      case 'numeric':
        return formatNumericDate(date);
      default:
        return applyPattern(date, style);
    }
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) return formatDate(startDate, 'short');
    return startDate.slice(0, 4) === endDate.slice(0, 4)
      ? `${applyPattern(startDate, 'short')} – ${formatDate(endDate, 'short')}`
      : `${applyPattern(startDate, 'medium')} – ${applyPattern(endDate, 'medium')}`;
  }

  function formatMonth(month: string, monthStartDay: number, style: MonthStyle = 'long'): string {
    if (style === 'short') return applyPattern(`${month}-01`, 'shortMonthName');
    if (monthStartDay !== 1) return formatDateRange(getMonthRange(month, monthStartDay));
    const text = applyPattern(`${month}-01`, style === 'name' ? 'monthName' : 'monthWithYear');
    return style === 'heading' ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  }

  function formatTime(instant: Date | string): string {
    // A cached format keeps the time zone in which it was created, so the local time is passed as UTC.
    timeFormat ??= new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
    const localTime = new Date(instant);
    return timeFormat.format(Date.UTC(2000, 0, 1, localTime.getHours(), localTime.getMinutes()));
  }

  function formatInstant(instant: Date | string): string {
    return `${formatDate(toLocalDate(new Date(instant)))}, ${formatTime(instant)}`;
  }

  return { formatDate, formatDateRange, formatMonth, formatTime, formatInstant };
}
