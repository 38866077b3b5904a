import { getCurrentMonth } from '../budgets/budgetMonth';
import { countMonthsBetween, type DateRange } from '../dates/calendar';
import { getMonthOfDate, getMonthRange, shiftMonth } from '../dates/months';
import type { Services } from '../services';
import type { MonthRange } from './queries';

export const MONTHS_BY_UNIT = { month: 1, year: 12 };
const CHART_PERIOD_COUNT = 6;

export type PeriodUnit = keyof typeof MONTHS_BY_UNIT;
type CalendarServices = Pick<Services, 'ledger' | 'today'>;

/** Selects the period of `unit` that contains `startMonth`. */
export interface PeriodSelection {
  unit: PeriodUnit;
  startMonth: string;
}

/** A ledger month, or the ledger months of one year. The current year ends with the current month. */
export interface Period extends PeriodSelection, MonthRange {
  range: DateRange;
  isCurrent: boolean;
}

/** Returns the month of the earliest transaction, or the current month if none is earlier. */
export function getFirstMonth(services: CalendarServices & Pick<Services, 'transactions'>): string {
  const { date } = services.today.getState();
  const startDate = services.transactions.findDateRange()?.startDate ?? date;
  return getMonthOfDate(startDate < date ? startDate : date, services.ledger.getSettings().monthStartDay);
}

/** Returns the period that is `offset` periods after the selected one. */
export function getPeriod(services: CalendarServices, selection: PeriodSelection, offset = 0): Period {
  const { unit } = selection;
  const { monthStartDay } = services.ledger.getSettings();
  const currentMonth = getCurrentMonth(services);
  const month = shiftMonth(selection.startMonth, offset * MONTHS_BY_UNIT[unit]);
  const startMonth = unit === 'year' ? `${month.slice(0, 4)}-01` : month;
  const lastMonth = shiftMonth(startMonth, MONTHS_BY_UNIT[unit] - 1);
  const isCurrent = startMonth <= currentMonth && currentMonth <= lastMonth;
  const endMonth = isCurrent ? currentMonth : lastMonth;
  const range = {
    startDate: getMonthRange(startMonth, monthStartDay).startDate,
    endDate: getMonthRange(endMonth, monthStartDay).endDate,
  };
  return { unit, startMonth, endMonth, range, isCurrent };
}

function countPeriodsAfter(services: CalendarServices, selection: PeriodSelection): number {
  const { unit, startMonth } = getPeriod(services, selection);
  return Math.floor(countMonthsBetween(startMonth, getCurrentMonth(services)) / MONTHS_BY_UNIT[unit]);
}

/** Lists the chart's page that has the selection. Pages count back from today, so selecting a bar moves no bar. */
export function listChartPeriods(services: CalendarServices, selection: PeriodSelection): Period[] {
  const firstOffset =
    (Math.max(countPeriodsAfter(services, selection), 0) % CHART_PERIOD_COUNT) + 1 - CHART_PERIOD_COUNT;
  return Array.from({ length: CHART_PERIOD_COUNT }, (_, index) => getPeriod(services, selection, firstOffset + index));
}
