import { addDays, toLocalInstant } from '../dates/calendar';
import type { Bill } from '../records/schemas';
import { iterateDueDates } from './recurrence';

export const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications and drops the rest without an error. */
const MAX_REMINDER_COUNT = 60;

export interface PlannedReminder {
  bill: Bill;
  dueDate: string;
  fireAt: Date;
}

function planBillReminders(bill: Bill, now: Date): PlannedReminder[] {
  const reminders: PlannedReminder[] = [];
  for (const dueDate of iterateDueDates(bill)) {
    const fireAt = toLocalInstant(addDays(dueDate, -bill.remindDaysBefore), REMINDER_HOUR);
    if (fireAt > now) reminders.push({ bill, dueDate, fireAt });
    if (reminders.length === MAX_REMINDER_COUNT) break;
  }
  return reminders;
}

/** Returns the earliest reminders after `now`. Later occurrences count, so reminders go on while the app is unused. */
export function planReminders(bills: readonly Bill[], now: Date): PlannedReminder[] {
  return bills
    .flatMap((bill) => planBillReminders(bill, now))
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
