import { commitRecords } from '../../../../test/utils/records';
import { sumItems } from '../../collections';
import { getBreakdown } from '../breakdown';
import { computeChangePercent, computeSavingsRate } from '../percentages';
import { getPeriodReport, listMonthsOfPeriod } from '../periodReport';
import { getPeriod } from '../periods';
import type { Dimension } from '../queries';
import { createLedgerWith } from './createLedgerWith';

const JANUARY = { unit: 'month', startMonth: '2027-01' } as const;

describe('getPeriodReport', () => {
  it('compares a running month with the same days of the previous one', async () => {
    const services = await createLedgerWith(
      { date: '2026-12-19', amount: '-50' },
      { date: '2026-12-20', amount: '-900' },
    );

    expect(getPeriodReport(services, JANUARY).comparison).toMatchObject({
      previous: { spentMinor: 5_000 },
      previousRange: { startDate: '2026-12-01', endDate: '2026-12-19' },
    });
  });

  it('compares a finished month with the whole previous one', async () => {
    const services = await createLedgerWith({ date: '2026-10-31' });

    const { comparison } = getPeriodReport(services, { unit: 'month', startMonth: '2026-11' });

    expect(comparison.previous.spentMinor).toBe(4_000);
  });

  it('compares the year to date with the same days of the previous year', async () => {
    const services = await createLedgerWith({ date: '2026-01-19' }, { date: '2026-01-20' });

    expect(getPeriodReport(services, { ...JANUARY, unit: 'year' }).comparison.previous.spentMinor).toBe(4_000);
  });

  it('counts a later day of the month in the total but not in the comparison', async () => {
    const services = await createLedgerWith({ date: '2027-01-19' }, { date: '2027-01-20' });

    expect(getPeriodReport(services, JANUARY)).toMatchObject({
      spentMinor: 8_000,
      comparison: { current: { spentMinor: 4_000 } },
    });
  });

  it('starts a year on the month start day', async () => {
    const services = await createLedgerWith();
    await commitRecords(services, 'settings', { ...services.ledger.getSettings(), monthStartDay: 25 });

    expect(getPeriodReport(services, { unit: 'year', startMonth: '2026-12' }).period).toMatchObject({
      range: { startDate: '2026-01-25', endDate: '2027-01-24' },
      isCurrent: true,
    });
  });

  it.each([
    ['2027-01', '2026-08'],
    ['2026-08', '2026-08'],
    ['2026-07', '2026-02'],
  ])('charts %s on the page that starts in %s', async (startMonth, expectedMonth) => {
    const { series } = getPeriodReport(await createLedgerWith(), { unit: 'month', startMonth });

    expect(series[0]?.period.startMonth).toBe(expectedMonth);
  });
});

describe('listMonthsOfPeriod', () => {
  it('lists the months with entries, the latest first', async () => {
    const services = await createLedgerWith({ date: '2026-03-05' }, { date: '2026-11-05' }, { date: '2027-01-05' });

    const months = listMonthsOfPeriod(services, { unit: 'year', startMonth: '2026-01' });

    expect(months.map(({ period }) => period.startMonth)).toEqual(['2026-11', '2026-03']);
  });
});

describe('getBreakdown', () => {
  async function listRows(dimension: Dimension, ...transactions: Parameters<typeof createLedgerWith>) {
    const services = await createLedgerWith(...transactions);
    return getBreakdown(services, { dimension, period: getPeriod(services, JANUARY) });
  }

  it('covers all of eight categories', async () => {
    const rows = await listRows('category', ...[...'abcdefgh'].map((categoryId) => ({ categoryId })));

    expect(sumItems(rows, ({ spentMinor }) => spentMinor)).toBe(32_000);
  });

  it('gives a category with net refunds no share', async () => {
    const rows = await listRows('category', { categoryId: 'a' }, { categoryId: 'b', kind: 'refund', amount: '30' });

    expect(rows).toMatchObject([
      { spentMinor: 4_000, share: 1 },
      { spentMinor: -3_000, share: 0 },
    ]);
  });

  it('merges the spellings of a payee under the latest', async () => {
    const rows = await listRows(
      'payee',
      { payee: 'Café Lumière' },
      { payee: 'CAFE LUMIERE', createdAt: '2027-01-02T10:00:00.000Z' },
    );

    expect(rows).toMatchObject([{ key: 'Café Lumière', spentMinor: 8_000 }]);
  });

  it('measures each tag against all spending', async () => {
    const rows = await listRows('tag', { tags: ['holiday', 'work'] }, {});

    expect(rows).toMatchObject([
      { key: 'holiday', share: 0.5 },
      { key: 'work', share: 0.5 },
    ]);
  });
});

describe('computeChangePercent', () => {
  it.each([
    [9_200, 10_000, -8],
    [50_000, 1, 999],
    [-50_000, 1, -999],
    [9_999, 10_000, 0],
    [5_000, 0, undefined],
    [5_000, -100, undefined],
  ])('compares %d with %d as %s', (currentMinor, previousMinor, expected) => {
    expect(computeChangePercent(currentMinor, previousMinor)).toBe(expected);
  });
});

describe('computeSavingsRate', () => {
  it.each([
    [200_000, 150_000, 25],
    [200_000, 300_000, -50],
    [0, 100, undefined],
  ])('gives an income of %d with spending of %d the rate %s', (incomeMinor, spentMinor, expected) => {
    expect(computeSavingsRate({ incomeMinor, spentMinor })).toBe(expected);
  });
});
