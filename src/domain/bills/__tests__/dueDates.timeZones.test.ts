import { buildBill } from '../../../../test/utils/records';
import { toLocalDate } from '../../dates/calendar';
import type { Bill } from '../../records/schemas';
import { planReminders } from '../planReminders';
import { iterateDueDates } from '../recurrence';

const NOW = new Date(2027, 0, 19, 8);

function listDueDates(fields: Partial<Bill>, count: number) {
  const dueDates = iterateDueDates(buildBill(fields));
  return Array.from({ length: count }, () => dueDates.next().value);
}

describe('iterateDueDates', () => {
  it.each<[Bill['repeat'], string[]]>([
    ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31']],
    ['monthly', ['2027-05-31', '2027-06-30', '2027-07-31']],
    ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
    ['weekly', ['2027-03-08', '2027-03-15', '2027-03-22']],
    ['weekly', ['2027-11-01', '2027-11-08', '2027-11-15']],
  ])('repeats %s on %j', (repeat, expectedDates) => {
    expect(listDueDates({ repeat, dueDate: expectedDates[0] }, expectedDates.length)).toEqual(expectedDates);
  });

  it('yields a one-off bill once', () => {
    expect([...iterateDueDates(buildBill({ repeat: 'none' }))]).toEqual(['2027-01-22']);
  });

  it('yields nothing for a paid one-off bill', () => {
    expect([...iterateDueDates(buildBill({ repeat: 'none', isPaid: true }))]).toEqual([]);
  });
});

describe('planReminders', () => {
  // In America/Los_Angeles the clocks change on 14 March and 7 November 2027.
  it.each([
    ['2027-03-10', ['2027-03-07', '2027-03-14', '2027-03-21']],
    ['2027-11-03', ['2027-10-31', '2027-11-07', '2027-11-14']],
  ])('stays at 09:00 local time across the daylight-saving change after %s', (dueDate, expectedDates) => {
    const reminders = planReminders([buildBill({ repeat: 'weekly', dueDate })], NOW).slice(0, 3);

    expect(reminders.map(({ fireAt }) => [toLocalDate(fireAt), fireAt.getHours(), fireAt.getMinutes()])).toEqual(
      expectedDates.map((date) => [date, 9, 0]),
    );
  });

  it('leaves out a reminder whose time has come', () => {
    expect(planReminders([buildBill()], new Date(2027, 0, 19, 9))[0]?.dueDate).toBe('2027-02-22');
  });

  it('reminds of the future occurrences of a long overdue bill', () => {
    expect(planReminders([buildBill({ repeat: 'weekly', dueDate: '2020-01-03' })], NOW)[0]?.dueDate).toBe('2027-01-22');
  });

  it('takes the earliest 60 across all bills', () => {
    const reminders = planReminders([buildBill({ repeat: 'weekly' }), buildBill({ repeat: 'yearly' })], NOW);

    expect(reminders).toHaveLength(60);
    expect(reminders.filter(({ bill }) => bill.repeat === 'yearly')).toHaveLength(2);
  });
});
