import { getMonthOfDate, shiftMonth } from '../dates/months';
import { deleteRecord, getRecord, putRecord } from '../ledger/changes';
import type { Ledger, LedgerCommit, RecordChange } from '../ledger/ledger';
import { toMinorUnits } from '../money/amounts';
import { SETTINGS_ID } from '../records/paths';
import type { Budget } from '../records/schemas';
import type { Services } from '../services';
import type { BudgetFields, CategoryMonth } from './budgetForm';
import { getCurrentMonth } from './budgetMonth';
import { type BudgetPeriod, coversMonth, findPeriod, getBudgetId } from './periods';

export function listCategoryBudgets(ledger: Ledger, categoryId: string): Budget[] {
  return ledger.listRecords('budget').filter((budget) => budget.categoryId === categoryId);
}

/** Returns the changes that turn `oldBudgets` into `newBudgets`. */
export function replaceBudgets(oldBudgets: readonly Budget[], newBudgets: readonly Budget[]): RecordChange[] {
  const keptIds = new Set(newBudgets.map(({ id }) => id));
  return [
    ...oldBudgets.filter(({ id }) => !keptIds.has(id)).map(({ id }) => deleteRecord('budget', id)),
    ...newBudgets.map((budget) => putRecord('budget', budget)),
  ];
}

function getCategoryName(ledger: Ledger, categoryId: string): string {
  return ledger.findRecord('category', categoryId)?.name ?? categoryId;
}

function hasSameLimit({ budget, limitMinor }: BudgetPeriod, fields: BudgetFields): boolean {
  return (
    limitMinor === toMinorUnits(fields.monthlyLimit, fields.currency) &&
    (budget.isRolloverEnabled ?? false) === fields.isRolloverEnabled
  );
}

/** Returns the open-ended record that starts in `fields.month`. One that already starts then keeps its id. */
function buildBudget(fields: BudgetFields, current: Budget | undefined): Budget {
  const { categoryId, month, monthlyLimit, currency } = fields;
  return {
    ...current,
    id: current?.startMonth === month ? current.id : getBudgetId(categoryId, month),
    categoryId,
    monthlyLimit,
    currency,
    startMonth: month,
    endMonth: undefined,
    isRolloverEnabled: fields.isRolloverEnabled || undefined,
  };
}

function planOnwardLimit(ledger: Ledger, fields: BudgetFields, period: BudgetPeriod | undefined): RecordChange[] {
  const laterBudgets = listCategoryBudgets(ledger, fields.categoryId).filter(
    ({ startMonth }) => startMonth >= fields.month,
  );
  const isUnchanged = period && hasSameLimit(period, fields);
  const budget = isUnchanged ? { ...period.budget, endMonth: undefined } : buildBudget(fields, period?.budget);
  return replaceBudgets(laterBudgets, [budget]);
}

function planSingleMonthLimit(ledger: Ledger, fields: BudgetFields, period: BudgetPeriod | undefined): RecordChange[] {
  if (period && hasSameLimit(period, fields)) return [];
  const { categoryId, month } = fields;
  const nextMonth = shiftMonth(month, 1);
  const oldBudgets = listCategoryBudgets(ledger, categoryId).filter(({ startMonth }) => startMonth === month);
  const newBudgets: Budget[] = [{ ...buildBudget(fields, period?.budget), endMonth: month }];
  if (period && coversMonth(period, nextMonth)) {
    const currency = period.budget.currency ?? fields.currency;
    newBudgets.push({ ...period.budget, id: getBudgetId(categoryId, nextMonth), currency, startMonth: nextMonth });
  }
  return replaceBudgets(oldBudgets, newBudgets);
}

/** Sets a category's limit in `fields.month`. Earlier months keep theirs, because a new limit is a new record. */
export function saveBudget(
  { budgets, ledger }: Pick<Services, 'budgets' | 'ledger'>,
  fields: BudgetFields,
): Promise<LedgerCommit | undefined> {
  const { categoryId, month, monthlyLimit, currency, scope } = fields;
  return ledger.commitChanges(() => {
    const period = findPeriod(budgets.listPeriods(), categoryId, month);
    const subject = `Set budget ${getCategoryName(ledger, categoryId)} to ${monthlyLimit} ${currency}`;
    return scope === 'onward'
      ? { message: `${subject} from ${month}`, records: planOnwardLimit(ledger, fields, period) }
      : { message: `${subject} in ${month}`, records: planSingleMonthLimit(ledger, fields, period) };
  });
}

/** Returns the first month that deleting the budget clears, which is never a past one. Undefined if it has ended. */
export function findDeletionMonth(
  services: Pick<Services, 'budgets' | 'ledger' | 'today'>,
  { categoryId, month }: CategoryMonth,
): string | undefined {
  const currentMonth = getCurrentMonth(services);
  const deletionMonth = month > currentMonth ? month : currentMonth;
  return findPeriod(services.budgets.listPeriods(), categoryId, deletionMonth) && deletionMonth;
}

/** Leaves the category without a budget from `month` on. Earlier months keep their limits. */
export function endBudget(
  { budgets, ledger }: Pick<Services, 'budgets' | 'ledger'>,
  { categoryId, month }: CategoryMonth,
): Promise<LedgerCommit | undefined> {
  return ledger.commitChanges(() => {
    const endMonth = shiftMonth(month, -1);
    const lastPeriod = findPeriod(budgets.listPeriods(), categoryId, endMonth);
    const laterBudgets = listCategoryBudgets(ledger, categoryId).filter(({ startMonth }) => startMonth >= month);
    const { homeCurrency: currency } = ledger.getSettings();
    return {
      message: `Delete budget ${getCategoryName(ledger, categoryId)} from ${month}`,
      records: replaceBudgets(laterBudgets, lastPeriod ? [{ currency, ...lastPeriod.budget, endMonth }] : []),
    };
  });
}

/** Moves to `month` the start of each budget that begins one month later, after a month without a limit. */
function planEarlierStarts({ budgets, ledger }: Pick<Services, 'budgets' | 'ledger'>, month: string): RecordChange[] {
  const periods = budgets.listPeriods();
  const { homeCurrency: currency } = ledger.getSettings();
  const oldBudgets = periods
    .map(({ budget }) => budget)
    .filter(
      ({ categoryId, startMonth }) => startMonth === shiftMonth(month, 1) && !findPeriod(periods, categoryId, month),
    );
  return replaceBudgets(
    oldBudgets,
    oldBudgets.map((budget) => ({ currency, ...budget, id: getBudgetId(budget.categoryId, month), startMonth: month })),
  );
}

/** A later start day can move today into the previous month. A budget that began this month then begins there. */
export function setMonthStartDay(
  services: Pick<Services, 'budgets' | 'ledger' | 'today'>,
  monthStartDay: number,
): Promise<LedgerCommit | undefined> {
  const { ledger, today } = services;
  return ledger.commitChanges(() => {
    const settings = getRecord(ledger, 'settings', SETTINGS_ID);
    const month = getMonthOfDate(today.getState().date, monthStartDay);
    return {
      message: `Start each month on day ${monthStartDay}`,
      records: [
        putRecord('settings', { ...settings, monthStartDay: monthStartDay === 1 ? undefined : monthStartDay }),
        ...(month < getCurrentMonth(services) ? planEarlierStarts(services, month) : []),
      ],
    };
  });
}
