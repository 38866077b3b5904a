import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { buildBill, buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import type { Budget, Transaction } from '../../records/schemas';
import { createLedgerWith } from '../../reports/__tests__/createLedgerWith';
import { listObservations } from '../listObservations';

type Fields = Partial<Transaction>;

const MONTHLY_DATES = ['2026-11-09', '2026-12-09', '2027-01-09'];
const DUPLICATES: Fields[] = [
  { payee: 'Garage', createdBy: 'Alex', date: '2027-01-17' },
  { payee: 'garage', createdBy: 'Sam', date: '2027-01-18' },
];
const GROCERIES: Fields[] = ['02', '06', '11', '17'].map((day) => ({
  date: `2027-01-${day}`,
  amount: '-38',
  categoryId: 'food',
}));

function buildPayments(dates: string[]): Fields[] {
  return dates.map((date) => ({ date, payee: 'Reelbox', amount: '-10.99' }));
}

async function observeLedger(transactions: Fields[], budget?: Partial<Budget>) {
  const services = await createLedgerWith(...transactions);
  await commitRecords(services, 'budget', {
    id: 'food',
    categoryId: 'food',
    monthlyLimit: '200',
    startMonth: '2027-01',
    ...budget,
  });
  return listObservations(services);
}

describe('a budget on course to run out', () => {
  it('names what is left and the day on which it ends', async () => {
    expect(await observeLedger(GROCERIES)).toMatchObject([
      { type: 'budgetPace', remainingMinor: 4_800, runOutDate: '2027-01-25' },
    ]);
  });

  it.each<[string, Partial<Budget>]>([
    ['will last', { monthlyLimit: '300' }],
    ['is already over', { monthlyLimit: '100' }],
    ['has enough rolled over', { startMonth: '2026-12', isRolloverEnabled: true }],
  ])('is not reported if it %s', async (_, budget) => {
    expect(await observeLedger(GROCERIES, budget)).toEqual([]);
  });

  it('does not take a rent on the 1st for a trend', async () => {
    const rent = { date: '2027-01-01', amount: '-950', categoryId: 'food' };

    expect(await observeLedger([rent, ...GROCERIES], { monthlyLimit: '1250' })).toEqual([]);
  });

  it('does not take bill payments for a trend', async () => {
    const payments = GROCERIES.map((fields) => ({ ...fields, bill: { id: 'bill', dueDate: fields.date! } }));

    expect(await observeLedger(payments)).toEqual([]);
  });
});

describe('a repeating payment', () => {
  it.each([
    [MONTHLY_DATES, 'monthly', '2027-02-09'],
    [['2026-10-30', '2026-12-01', '2027-01-02'], 'monthly', '2027-02-02'],
    [['2026-10-31', '2026-11-30', '2026-12-31'], 'monthly', '2027-01-31'],
    [['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18'], 'weekly', '2027-01-25'],
  ])('on %j suggests a %s bill due on %s', async (dates, repeat, dueDate) => {
    expect(await observeLedger(buildPayments(dates))).toMatchObject([
      { bill: { payee: 'Reelbox', amount: '10.99', repeat, dueDate } },
    ]);
  });

  it.each([
    ['happened only twice', MONTHLY_DATES.slice(1)],
    ['is irregular', ['2026-11-09', '2026-12-20', '2027-01-09']],
    ['has stopped', ['2026-10-12', '2026-11-12', '2026-12-12']],
  ])('is not reported if it %s', async (_, dates) => {
    expect(await observeLedger(buildPayments(dates))).toEqual([]);
  });

  it('is not reported if its payee has a bill', async () => {
    const services = await createLedgerWith(...buildPayments(MONTHLY_DATES));
    await commitRecords(services, 'bill', buildBill({ payee: 'REELBOX' }));

    expect(listObservations(services)).toEqual([]);
  });
});

describe('a purchase entered twice', () => {
  it('names both people', async () => {
    expect(await observeLedger(DUPLICATES)).toMatchObject([{ type: 'duplicatePurchase', members: ['Alex', 'Sam'] }]);
  });

  it.each<[string, Fields]>([
    ['one person entered both', { createdBy: 'Sam' }],
    ['the dates are two days apart', { date: '2027-01-16' }],
    ['the amounts differ', { amount: '-40.01' }],
  ])('is not reported if %s', async (_, fields) => {
    expect(await observeLedger([{ ...DUPLICATES[0], ...fields }, DUPLICATES[1]!])).toEqual([]);
  });

  it('is not reported for a price that is paid often', async () => {
    expect(await observeLedger([{ payee: 'Garage', date: '2027-01-08' }, ...DUPLICATES])).toEqual([]);
  });

  it('is not reported if both rows come from statements', async () => {
    expect(await observeLedger(DUPLICATES.map((fields) => ({ ...fields, source: 'import' })))).toEqual([]);
  });
});

it('shows only the two most urgent observations', async () => {
  const observations = await observeLedger([...DUPLICATES, ...GROCERIES, ...buildPayments(MONTHLY_DATES)]);

  expect(observations.map(({ type }) => type)).toEqual(['duplicatePurchase', 'budgetPace']);
});

it('keeps an observation dismissed after a restart', async () => {
  const { adapters, services } = await createTestDevice();
  await commitRecords(services, 'transaction', ...DUPLICATES.map(buildTransactionRecord));

  services.dismissals.dismissObservation(listObservations(services)[0]!.id);

  expect(listObservations((await launchDevice(adapters)).services)).toEqual([]);
});
