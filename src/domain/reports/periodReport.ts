import { sumItems } from '../collections';
import { addMonths, type DateRange } from '../dates/calendar';
import { getMonthOfDate, getMonthRange, shiftMonth } from '../dates/months';
import type { Services } from '../services';
import { getPeriod, listChartPeriods, MONTHS_BY_UNIT, type Period, type PeriodSelection } from './periods';
import type { FlowTotals } from './queries';

type PeriodServices = Pick<Services, 'ledger' | 'reports' | 'today' | 'transactions'>;

export interface PeriodTotals extends FlowTotals {
  period: Period;
}

export interface Comparison {
  /** The period's totals without transactions dated after today. */
  current: FlowTotals;
  previous: FlowTotals;
  previousPeriod: Period;
  /** The whole of `previousPeriod`, or its same days while the compared period is still running. */
  previousRange: DateRange;
}

export interface PeriodReport extends PeriodTotals {
  pendingCount: number;
  comparison: Comparison;
  /** The periods of the chart, the earliest first. */
  series: PeriodTotals[];
}

function sumFlows(totals: readonly FlowTotals[]): FlowTotals {
  return {
    spentMinor: sumItems(totals, ({ spentMinor }) => spentMinor),
    incomeMinor: sumItems(totals, ({ incomeMinor }) => incomeMinor),
  };
}

/** Reads the stored totals of whole months, and single transactions only in the month of `endDate`. */
function sumFlowsUntil(
  { ledger, reports, transactions }: PeriodServices,
  startMonth: string,
  endDate: string,
): FlowTotals {
  const { monthStartDay } = ledger.getSettings();
  const lastMonth = getMonthOfDate(endDate, monthStartDay);
  return sumFlows([
    ...reports.listMonthTotals({ startMonth, endMonth: shiftMonth(lastMonth, -1) }),
    transactions.getTotals({ ...getMonthRange(lastMonth, monthStartDay), endDate }),
  ]);
}

export function getPeriodTotals(services: PeriodServices, selection: PeriodSelection): PeriodTotals {
  const period = getPeriod(services, selection);
  return { period, ...sumFlows(services.reports.listMonthTotals(period)) };
}

/** Lists the months of the selected period that have spending or income, the latest first. */
export function listMonthsOfPeriod(services: PeriodServices, selection: PeriodSelection): PeriodTotals[] {
  return services.reports
    .listMonthTotals(getPeriod(services, selection))
    .map(({ month, ...totals }) => ({ period: getPeriod(services, { unit: 'month', startMonth: month }), ...totals }))
    .reverse();
}

function compareWithPrevious(services: PeriodServices, { period, ...totals }: PeriodTotals): Comparison {
  const previousPeriod = getPeriod(services, period, -1);
  if (!period.isCurrent) {
    const previous = sumFlows(services.reports.listMonthTotals(previousPeriod));
    return { current: totals, previous, previousPeriod, previousRange: previousPeriod.range };
  }
  const { date } = services.today.getState();
  const endDate = addMonths(date, -MONTHS_BY_UNIT[period.unit]);
  return {
    current: sumFlowsUntil(services, period.startMonth, date),
    previous: sumFlowsUntil(services, previousPeriod.startMonth, endDate),
    previousPeriod,
    previousRange: { ...previousPeriod.range, endDate },
  };
}

/** Like the ledger and the budgets, the totals cover whole months, also their days after today. */
export function getPeriodReport(services: PeriodServices, selection: PeriodSelection): PeriodReport {
  const totals = getPeriodTotals(services, selection);
  return {
    ...totals,
    // The stored totals would count a split transaction once for each of its categories.
    pendingCount: services.transactions.getTotals({ ...totals.period.range, isRatePending: true }).pendingCount,
    comparison: compareWithPrevious(services, totals),
    series: listChartPeriods(services, selection).map((period) => getPeriodTotals(services, period)),
  };
}
