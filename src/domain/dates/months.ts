// A ledger month starts on the ledger's `monthStartDay` and is named, as `YYYY-MM`, after the calendar month in which
// it starts. The ledger's groups, the budgets and the reports all use it.
import { addDays, addMonths, type DateRange } from './calendar';

export const MAX_MONTH_START_DAY = 28;

export function shiftMonth(month: string, monthCount: number): string {
  return addMonths(`${month}-01`, monthCount).slice(0, 7);
}

export function getMonthOfDate(date: string, monthStartDay: number): string {
  const calendarMonth = date.slice(0, 7);
  return Number(date.slice(8)) < monthStartDay ? shiftMonth(calendarMonth, -1) : calendarMonth;
}

export function getMonthRange(month: string, monthStartDay: number): DateRange {
  const startDate = `${month}-${String(monthStartDay).padStart(2, '0')}`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}
