import { type BillFields, DEFAULT_REMIND_DAYS_BEFORE } from '../bills/billForm';
import { addDays, addMonths, countDaysBetween, splitDate } from '../dates/calendar';
import { getRecord } from '../ledger/changes';
import { getAbsoluteAmount } from '../money/amounts';
import type { Services } from '../services';
import { normalizeText } from '../text';
import type { EqualPayment } from './queries';

const MONTHLY_PAYMENT_COUNT = 3;
const WEEKLY_PAYMENT_COUNT = 4;
/** Weekends and bank holidays move a monthly payment by up to this many days. */
const MONTHLY_TOLERANCE_IN_DAYS = 3;

interface Schedule {
  repeat: 'weekly' | 'monthly';
  dueDate: string;
}

export interface RepeatingPayment {
  type: 'repeatingPayment';
  id: string;
  bill: BillFields & Schedule;
}

function findMonthlySchedule(dates: string[]): Schedule | undefined {
  const latestDates = dates.slice(-MONTHLY_PAYMENT_COUNT);
  // The median day of the month ignores one moved payment, and the end of February.
  const anchorDate = [...latestDates].sort((left, right) => splitDate(left).day - splitDate(right).day)[1];
  if (!anchorDate || latestDates.length < MONTHLY_PAYMENT_COUNT) return undefined;
  const getScheduledDate = (index: number): string => addMonths(anchorDate, index - latestDates.indexOf(anchorDate));
  const isRegular = latestDates.every(
    (date, index) => Math.abs(countDaysBetween(getScheduledDate(index), date)) <= MONTHLY_TOLERANCE_IN_DAYS,
  );
  return isRegular ? { repeat: 'monthly', dueDate: getScheduledDate(MONTHLY_PAYMENT_COUNT) } : undefined;
}

function findWeeklySchedule(dates: string[]): Schedule | undefined {
  const anchorDate = dates[dates.length - WEEKLY_PAYMENT_COUNT];
  if (!anchorDate) return undefined;
  const isRegular = dates.slice(-WEEKLY_PAYMENT_COUNT).every((date, index) => date === addDays(anchorDate, 7 * index));
  return isRegular ? { repeat: 'weekly', dueDate: addDays(anchorDate, 7 * WEEKLY_PAYMENT_COUNT) } : undefined;
}

/** Suggests a bill if `payments` keep a schedule that is still running, and their payee has no bill. */
export function findRepeatingPayment(
  { ledger, today }: Pick<Services, 'ledger' | 'today'>,
  payments: EqualPayment[],
): RepeatingPayment | undefined {
  const latestPayment = payments[payments.length - 1];
  if (!latestPayment || payments.some(({ billId }) => billId !== null)) return undefined;
  const dates = payments.map(({ date }) => date);
  const schedule = findMonthlySchedule(dates) ?? findWeeklySchedule(dates);
  if (!schedule || schedule.dueDate < today.getState().date) return undefined;

  const { payee, amount, currency, accountId, categoryId } = getRecord(ledger, 'transaction', latestPayment.id);
  const payeeKey = normalizeText(payee);
  if (ledger.listRecords('bill').some((bill) => normalizeText(bill.payee) === payeeKey)) return undefined;
  return {
    type: 'repeatingPayment',
    id: `repeatingPayment:${payeeKey}`,
    bill: {
      payee,
      amount: getAbsoluteAmount(amount),
      currency,
      ...schedule,
      remindDaysBefore: DEFAULT_REMIND_DAYS_BEFORE,
      accountId,
      categoryId,
    },
  };
}
