import { addDays, addMonths, countDaysBetween, isValidDate, toLocalDate, toLocalInstant } from '../calendar';
import { getMonthOfDate, getMonthRange } from '../months';

it.each([0, 7, 23])('takes the local date of an instant at hour %i', (hour) => {
  expect(toLocalDate(toLocalInstant('2026-09-01', hour))).toBe('2026-09-01');
});

it.each([
  ['2027-03-13', '2027-03-15'],
  ['2027-11-06', '2027-11-08'],
])('counts whole days across the daylight-saving change after %s', (startDate, endDate) => {
  expect(addDays(startDate, 2)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(2);
});

it('clamps the day when adding months', () => {
  expect(addMonths('2028-03-31', -1)).toBe('2028-02-29');
});

it.each(['2027-02-29', '2027-13-01', '2027-1-1', '0027-01-01'])('rejects the date %s', (text) => {
  expect(isValidDate(text)).toBe(false);
});

it('puts a date before the month start day in the previous month', () => {
  expect(getMonthOfDate('2027-01-24', 25)).toBe('2026-12');
});

it('ends a month on the day before the next start day', () => {
  expect(getMonthRange('2026-12', 25)).toEqual({ startDate: '2026-12-25', endDate: '2027-01-24' });
});
