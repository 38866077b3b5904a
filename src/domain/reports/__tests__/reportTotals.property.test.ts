import fc from 'fast-check';

import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, buildTransactionRecord } from '../../../../test/utils/records';
import { getBalance, listBalances, sumBalances } from '../../accounts/balances';
import { getBudgetMonth, getCurrentMonth } from '../../budgets/budgetMonth';
import { sumItems } from '../../collections';
import { addDays, type DateRange } from '../../dates/calendar';
import { putRecord } from '../../ledger/changes';
import { convertAmount, fromMinorUnits, toMinorUnits } from '../../money/amounts';
import { convertAtLatestRate } from '../../rates/convertAtLatestRate';
import type { Transaction } from '../../records/schemas';
import { getBreakdown } from '../breakdown';
import { getNetWorthHistory } from '../netWorth';
import { getPeriodReport } from '../periodReport';
import { getPeriod } from '../periods';
import { DIMENSIONS } from '../queries';

const LEDGER_COUNT = 25;
const RATES = { GBP: '1', EUR: '0.861234', JPY: '0.00512345' };
const CURRENCIES = ['GBP', 'EUR', 'JPY'] as const;
const ACCOUNTS = CURRENCIES.map((currency) => buildAccount({ id: currency, currency, openingBalance: '700' }));

const transactionArbitrary = fc
  .record({
    type: fc.constantFrom('expense', 'expense', 'income', 'refund', 'transfer', 'adjustment'),
    dayOffset: fc.oneof(fc.integer({ min: -60, max: 15 }), fc.integer({ min: -420, max: 0 })),
    currency: fc.constantFrom(...CURRENCIES),
    isRatePending: fc.constantFrom(false, false, true),
    lines: fc.array(
      fc.record({
        categoryId: fc.constantFrom('food', 'home', 'fun', undefined),
        minorUnits: fc.integer({ min: 1, max: 99_999 }),
      }),
      { minLength: 1, maxLength: 3 },
    ),
    payee: fc.constantFrom('Café', 'cafe', 'Garage', ''),
    tags: fc.subarray(['holiday', 'work']),
    createdBy: fc.constantFrom('Alex', 'Sam', undefined),
  })
  .map(({ type, dayOffset, currency, isRatePending, lines, ...fields }) => {
    const sign = type === 'income' || type === 'refund' ? 1 : -1;
    const amount = fromMinorUnits(sign * sumItems(lines, ({ minorUnits }) => minorUnits), currency);
    const splits = lines.map(({ categoryId, minorUnits }) => ({
      categoryId,
      amount: fromMinorUnits(sign * minorUnits, currency),
    }));
    return buildTransactionRecord({
      ...fields,
      ...(splits.length > 1 ? { splits } : { categoryId: lines[0]?.categoryId }),
      kind: type === 'expense' || type === 'income' ? undefined : type,
      transfer: type === 'transfer' ? { accountId: currency === 'GBP' ? 'EUR' : 'GBP', amount: '12.34' } : undefined,
      date: addDays('2027-01-19', dayOffset),
      amount,
      currency,
      accountId: currency,
      homeAmount: isRatePending && currency !== 'GBP' ? null : convertAmount(amount, RATES[currency], 'GBP'),
    });
  });

const ledgerArbitrary = fc.record({
  monthStartDay: fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 28 })),
  records: fc.array(transactionArbitrary, { minLength: 20, maxLength: 60 }),
});

async function openLedger({ monthStartDay, records }: { monthStartDay: number; records: Transaction[] }) {
  const { services } = await createTestDevice();
  const date = '2027-01-18';
  const rateFields = { quote: 'GBP', date, startDate: date, endDate: date, source: 'ecb', isFinal: true };
  services.rates.storeRates(CURRENCIES.map((base) => ({ ...rateFields, base, value: RATES[base] })));
  await services.ledger.commitChanges(() => ({
    message: 'Generate a ledger',
    records: [
      putRecord('settings', { ...services.ledger.getSettings(), monthStartDay }),
      putRecord('budget', { id: 'food', categoryId: 'food', monthlyLimit: '200', startMonth: '2025-01' }),
      ...ACCOUNTS.map((account) => putRecord('account', account)),
      ...records.map((record) => putRecord('transaction', record)),
    ],
  }));
  const startMonth = getCurrentMonth(services);
  const reports = (['month', 'year'] as const).flatMap((unit) =>
    [0, -1].map((offset) => getPeriodReport(services, getPeriod(services, { unit, startMonth }, offset))),
  );
  return reports.map((report) => ({ services, records, report, period: report.period }));
}

/** An independent model of the totals, computed from the records. */
function sumRecords(records: Transaction[], { startDate, endDate }: DateRange) {
  const totals = { spentMinor: 0, incomeMinor: 0 };
  for (const { date, kind, amount, homeAmount } of records) {
    if (date < startDate || date > endDate || kind === 'transfer' || kind === 'adjustment') continue;
    const homeMinor = toMinorUnits(homeAmount ?? '0', 'GBP');
    if (kind === 'refund' || amount.startsWith('-')) totals.spentMinor -= homeMinor;
    else totals.incomeMinor += homeMinor;
  }
  return totals;
}

// Every property is checked on the same seeded ledgers, because committing them takes most of the time.
let samples: Awaited<ReturnType<typeof openLedger>>;

beforeAll(async () => {
  const ledgers = fc.sample(ledgerArbitrary, { seed: 9, numRuns: LEDGER_COUNT });
  samples = (await Promise.all(ledgers.map(openLedger))).flat();
}, 60_000);

it('totals each charted period as the sum of its records', () => {
  for (const { records, report } of samples) {
    for (const totals of report.series) expect(totals).toMatchObject(sumRecords(records, totals.period.range));
  }
});

it('equals the ledger in spending, income and transactions that await a rate', () => {
  for (const { services, report, period } of samples) {
    expect(report).toMatchObject(services.transactions.getTotals(period.range));
  }
});

it('compares with the sum of the records in the previous range', () => {
  for (const { records, report } of samples) {
    expect(report.comparison.previous).toEqual(sumRecords(records, report.comparison.previousRange));
  }
});

it('equals the budgets in each category', () => {
  for (const { services, period } of samples.filter((sample) => sample.period.unit === 'month')) {
    const { lines, unbudgeted } = getBudgetMonth(services, period.startMonth);
    const rows = getBreakdown(services, { dimension: 'category', period });

    for (const categoryId of ['food', 'home', 'fun', '']) {
      const line = [...lines, ...unbudgeted].find((item) => item.categoryId === categoryId);
      expect(rows.find(({ key }) => key === categoryId)?.spentMinor ?? 0).toBe(line?.spentMinor ?? 0);
    }
  }
});

it.each(['category', 'payee', 'member'] as const)('divides all spending by %s', (dimension) => {
  for (const { services, report, period } of samples) {
    expect(sumItems(getBreakdown(services, { dimension, period }), (row) => row.spentMinor)).toBe(report.spentMinor);
  }
});

it.each(DIMENSIONS)('opens transactions that add up to each %s row', (dimension) => {
  for (const { services, period } of samples) {
    for (const { filter, spentMinor, pendingCount } of getBreakdown(services, { dimension, period })) {
      expect(services.transactions.getTotals(filter)).toEqual({ spentMinor, pendingCount, incomeMinor: 0 });
    }
  }
});

it('ends the net worth at the total of the Accounts screen', () => {
  for (const { services } of samples) {
    expect(getNetWorthHistory(services, 12).points.at(-1)).toMatchObject(sumBalances(listBalances(services)));
  }
});

it('gives each net worth point the balances of its date', () => {
  for (const services of new Set(samples.map((sample) => sample.services))) {
    for (const { date, homeMinor } of getNetWorthHistory(services, Infinity).points) {
      const expectedMinor = sumItems(ACCOUNTS, (account) =>
        convertAtLatestRate(services, getBalance(services, account, date).amountMinor, account.currency)!,
      );
      expect(homeMinor).toBe(expectedMinor);
    }
  }
});
