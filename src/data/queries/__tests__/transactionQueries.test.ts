import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildTransactionRecord, commitRecords } from '../../../../test/utils/records';

const RECORDS = [
  { id: 'cafe', date: '2027-01-18', payee: 'Café Lumière', amount: '-18.50', currency: 'EUR', homeAmount: '-15.905' },
  { id: 'pending', date: '2027-01-17', payee: 'Pho 100%', amount: '-90000', currency: 'VND', tags: ['holiday'] },
  { id: 'salary', date: '2027-01-14', payee: 'Studio', amount: '2850.00', accountId: 'bank', createdBy: 'Sam' },
  { id: 'refund', date: '2027-01-12', payee: 'Market', kind: 'refund', amount: '5.00', categoryId: 'food' },
  {
    id: 'split',
    date: '2027-01-10',
    payee: 'market',
    amount: '-30.00',
    splits: [
      { categoryId: 'food', amount: '-20.00' },
      { categoryId: 'home', amount: '-10.00', note: 'Light bulbs' },
    ],
  },
  {
    id: 'transfer',
    date: '2026-12-31',
    payee: '',
    kind: 'transfer',
    amount: '-600.00',
    transfer: { accountId: 'bank', amount: '600.00' },
  },
].map(buildTransactionRecord);

let transactions;

beforeAll(async () => {
  const { services } = await createTestDevice();
  await commitRecords(services, 'transaction', ...RECORDS);
  transactions = services.transactions;
});

it.each([
  [{}, ['cafe', 'pending', 'salary', 'refund', 'split', 'transfer']],
  [{ search: ' CAFE lum' }, ['cafe']],
  [{ search: 'bulbs' }, ['split']],
  [{ search: '%' }, ['pending']],
  [{ search: "' or 1=1 --" }, []],
  [{ payee: 'MARKET' }, ['refund', 'split']],
  [{ accountIds: ['bank'] }, ['salary', 'transfer']],
  [{ categoryIds: ['home'] }, ['split']],
  [{ categoryIds: [''], flow: 'spending' }, ['cafe', 'pending']],
  [{ types: ['refund', 'transfer'] }, ['refund', 'transfer']],
  [{ tags: ['holiday', 'work'] }, ['pending']],
  [{ createdBy: 'Sam' }, ['salary']],
  [{ startDate: '2026-12-31', endDate: '2027-01-10' }, ['split', 'transfer']],
  [{ minHomeMinor: 1591, maxHomeMinor: 3000 }, ['cafe', 'split']],
  [{ isRatePending: true }, ['pending']],
])('lists the matches of %j, newest first', (filter, expectedIds) => {
  expect(transactions.listTransactions({ filter, limit: 10 }).map(({ id }) => id)).toEqual(expectedIds);
});

it('continues after the last item of a page', () => {
  const firstPage = transactions.listTransactions({ filter: {}, limit: 2 });

  const secondPage = transactions.listTransactions({ filter: {}, limit: 2, after: firstPage[1] });

  expect(secondPage.map(({ id }) => id)).toEqual(['salary', 'refund']);
});

it('totals the rows as displayed, less refunds, without transfers or pending rates', () => {
  expect(transactions.getTotals({})).toEqual({ spentMinor: 1591 + 3000 - 500, incomeMinor: 285000, pendingCount: 1 });
});

it('totals only the matching splits under a category filter', () => {
  expect(transactions.getTotals({ categoryIds: ['food'] }).spentMinor).toBe(1500);
});

it("reports a split transaction's matching part", () => {
  const [item] = transactions.listTransactions({ filter: { categoryIds: ['home'] }, limit: 1 });

  expect(item).toMatchObject({ homeMinor: -3000, matchedHomeMinor: -1000 });
});

it('counts the matches', () => {
  expect(transactions.countTransactions({ categoryIds: ['food', 'home'] })).toBe(2);
});

it('suggests a payee once, in its latest spelling', () => {
  expect(transactions.listPayees('ark', 5)).toEqual(['Market']);
});

it('suggests the latest payees before anything is typed', () => {
  expect(transactions.listPayees('', 2)).toEqual(['Café Lumière', 'Pho 100%']);
});

it('lists the tags in use', () => {
  expect(transactions.listTags()).toEqual(['holiday']);
});
