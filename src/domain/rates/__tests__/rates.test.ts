import { startRateServer } from '../../../../dev/node/startRateServer';
import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import { createTestDevice } from '../../../../test/utils/createTestDevice';
import {
  buildAccount,
  buildTransactionRecord,
  commitRecords,
  fileTransaction,
  submitEdit,
} from '../../../../test/utils/records';
import { listBalances } from '../../accounts/balances';
import { DAY_IN_MS } from '../../dates/calendar';
import { changeHomeCurrency, previewHomeCurrency } from '../changeHomeCurrency';
import { fillPendingRates } from '../fillPendingRates';

const BUDGET = { id: 'food', categoryId: 'food', monthlyLimit: '200.00', currency: 'GBP', startMonth: '2026-01' };

let server;

beforeEach(async () => {
  server = await startRateServer();
  server.setRate('EUR/GBP', '0.86');
  server.setRate('GBP/EUR', '1.25');
});
afterEach(() => server.stopServer());

function createOnlineDevice(options = {}) {
  return createTestDevice({ isOnline: true, serverUrl: server.url, ...options });
}

async function fileAndFill(services, fields) {
  const { id } = await fileTransaction(services, { currency: 'EUR', ...fields });
  await fillPendingRates(services);
  return services.ledger.findRecord('transaction', id);
}

async function fillNextDay({ adapters, services }, { id }) {
  adapters.clock.advanceTime(DAY_IN_MS);
  await fillPendingRates(services);
  return services.ledger.findRecord('transaction', id);
}

describe('converting', () => {
  it('gives 333.33 GBP for 12,000,000 VND at 36,000', async () => {
    const { services } = await createOnlineDevice();
    server.setRate('VND/GBP', '0.0000277777777778');

    await fileAndFill(services, { amount: '-12000000', currency: 'VND' });

    expect(services.transactions.getTotals({}).spentMinor).toBe(33333);
  });

  it('shows 312.5 JPY as 313 in the row, the total and the balance', async () => {
    const { services } = await createOnlineDevice({ homeCurrency: 'JPY' });
    server.setRate('EUR/JPY', '156.25');

    await fileAndFill(services, { amount: '-2.00' });

    expect(services.transactions.listTransactions({ filter: {}, limit: 1 })[0].homeMinor).toBe(-313);
    expect(services.transactions.getTotals({}).spentMinor).toBe(313);
    expect(listBalances(services)[0].amountMinor).toBe(-313);
  });

  it('converts an emptied account to zero, whatever its rates were', async () => {
    const { services } = await createOnlineDevice();
    await commitRecords(services, 'account', buildAccount({ id: 'euro', currency: 'EUR' }));

    await fileAndFill(services, { accountId: 'euro', amount: '1000.00' });
    await fileAndFill(services, { accountId: 'euro', amount: '-1000.00', rate: '0.84' });

    expect(listBalances(services).find(({ accountId }) => accountId === 'euro').homeMinor).toBe(0);
  });

  it('prefers the amount that a home-currency account was charged', async () => {
    const { services } = await createOnlineDevice();

    const transaction = await fileAndFill(services, { amount: '-100.00', accountAmount: '-88.50' });

    expect(transaction).toMatchObject({ homeAmount: '-88.50', rate: '0.885', rateSource: 'charged' });
  });

  it("estimates the amount in a third currency's account", async () => {
    const { services } = await createOnlineDevice();
    server.setRate('EUR/JPY', '156.25');
    await commitRecords(services, 'account', buildAccount({ id: 'yen', currency: 'JPY' }));

    const transaction = await fileAndFill(services, { accountId: 'yen', amount: '-10.00' });

    expect(transaction).toMatchObject({ homeAmount: '-8.60', accountAmount: '-1563', isAccountAmountEstimated: true });
  });

  it('keeps the rate when only the amount is edited, even with no cache', async () => {
    const { services } = await createTestDevice();
    const original = buildTransactionRecord({ currency: 'EUR', amount: '-50.00', homeAmount: '-42.00', rate: '0.84' });
    await commitRecords(services, 'transaction', original);

    await submitEdit(services, original, { amount: '5' });

    expect(services.ledger.findRecord('transaction', original.id).homeAmount).toBe('-4.20');
  });

  it("returns to the official rate when the user's own is cleared", async () => {
    const { services } = await createOnlineDevice();
    await fileAndFill(services, {});
    const original = await fileAndFill(services, { amount: '-100.00', rate: '0.5' });

    await submitEdit(services, original, { rate: '' });

    expect(services.ledger.findRecord('transaction', original.id)).toMatchObject({
      homeAmount: '-86.00',
      rateSource: 'ecb',
    });
  });
});

describe('filling pending rates', () => {
  it('fills all of them in one commit after reconnecting', async () => {
    const { adapters, services } = await createOnlineDevice({ isOnline: false });
    await fileAndFill(services, { date: '2025-06-01' });
    await fileAndFill(services, {});
    adapters.network.setOnline(true);

    const commit = await fillPendingRates(services);

    expect(commit.records.map(({ after }) => after.homeAmount)).toEqual(['-34.40', '-34.40']);
  });

  it('asks only for whole years', async () => {
    const { services } = await createOnlineDevice();

    await fileAndFill(services, { date: '2026-06-14' });

    expect(server.requests).toEqual([{ base: 'EUR', quote: 'GBP', start: '2026-01-01', end: '2026-12-31' }]);
  });

  it('leaves a final conversion alone when the rate later moves', async () => {
    const device = await createOnlineDevice();
    server.setRate('EUR/GBP', '0.84');
    const transaction = await fileAndFill(device.services, { amount: '-50.00' });
    server.setRate('EUR/GBP', '0.90');

    expect((await fillNextDay(device, transaction)).homeAmount).toBe('-42.00');
  });

  it('replaces a provisional rate with the final one', async () => {
    const device = await createOnlineDevice();
    server.setRate('EUR/GBP', '0.84', false);
    const transaction = await fileAndFill(device.services, { amount: '-50.00' });
    server.setRate('EUR/GBP', '0.90');

    const filled = await fillNextDay(device, transaction);

    expect(filled).toMatchObject({ homeAmount: '-45.00', accountAmount: '-45.00' });
    expect(filled).not.toHaveProperty('isRateProvisional');
  });

  it('does not replace a provisional rate with another', async () => {
    const device = await createOnlineDevice();
    server.setRate('EUR/GBP', '0.84', false);
    const transaction = await fileAndFill(device.services, {});
    server.setRate('EUR/GBP', '0.90', false);

    expect(await fillNextDay(device, transaction)).toEqual(transaction);
  });

  it('does not cache a provisional rate over a final one', async () => {
    const { services } = await createOnlineDevice();
    const { date } = await fileAndFill(services, {});

    services.rates.storeRates([
      { base: 'EUR', quote: 'GBP', date, startDate: date, endDate: date, value: '0.9', source: 'ecb', isFinal: false },
    ]);

    expect(services.rates.findRate('EUR', 'GBP', date).value).toBe('0.86');
  });

  it('stops asking for a currency that has no official rate', async () => {
    const device = await createOnlineDevice();

    await fillNextDay(device, await fileAndFill(device.services, { currency: 'KPW' }));

    expect(server.requests).toHaveLength(1);
    expect(device.services.transactions.getTotals({}).pendingCount).toBe(1);
  });
});

describe('in a household', () => {
  async function sharePendingTransaction() {
    const household = await createHousehold({ serverUrl: server.url });
    const transaction = await fileTransaction(household.first.services, { amount: '-100.00', currency: 'EUR' });
    await syncDevices(household.first, household.second);
    return { ...household, transaction };
  }

  it('merges a filled rate with a corrected amount', async () => {
    const { first, second, transaction } = await sharePendingTransaction();
    await fillPendingRates(first.services);
    await submitEdit(second.services, transaction, { amount: '10' });

    await syncDevices(first, second, first);

    expect(first.services.ledger.findRecord('transaction', transaction.id)).toMatchObject({
      amount: '-10.00',
      homeAmount: '-8.60',
    });
    expect(second.services.ledger.listConflictIds()).toEqual([]);
  });

  it('raises no conflict and stops committing when both fill the same rate', async () => {
    const { first, second } = await sharePendingTransaction();
    const fillBoth = () => Promise.all([first, second].map(({ services }) => fillPendingRates(services)));
    await fillBoth();

    await syncDevices(first, second, first);

    expect(await fillBoth()).toEqual([undefined, undefined]);
    expect(second.services.ledger.listConflictIds()).toEqual([]);
    expect(second.services.ledger.getState().headId).toBe(first.services.ledger.getState().headId);
  });
});

describe('changing the home currency', () => {
  async function changeToEuro(services) {
    await previewHomeCurrency(services, 'EUR');
    await changeHomeCurrency(services, 'EUR');
  }

  it('reconverts from the original amounts', async () => {
    const { services } = await createOnlineDevice();
    await fileAndFill(services, { amount: '-10.01' });
    await fileTransaction(services, { amount: '-40.00' });

    await changeToEuro(services);

    expect(services.transactions.getTotals({})).toMatchObject({ spentMinor: 1001 + 5000, pendingCount: 0 });
  });

  it("leaves an account's balance as it was", async () => {
    const { services } = await createOnlineDevice();
    const [{ accountId }] = listBalances(services);
    await commitRecords(
      services,
      'transaction',
      buildTransactionRecord({ accountId, currency: 'EUR', homeAmount: '-33.33' }),
    );

    await changeToEuro(services);

    expect(listBalances(services)[0].amountMinor).toBe(-3333);
  });

  it('converts the limits', async () => {
    const { services } = await createOnlineDevice();
    await commitRecords(services, 'budget', BUDGET);

    await changeToEuro(services);

    expect(services.ledger.listRecords('budget')).toMatchObject([{ monthlyLimit: '250.00', currency: 'EUR' }]);
  });

  it('takes one request for a currency and one commit', async () => {
    const { services } = await createOnlineDevice();
    for (const date of ['2024-03-01', '2026-03-01']) await fileTransaction(services, { date });
    const { revision } = services.ledger.getState();

    await changeToEuro(services);

    expect(server.requests).toHaveLength(1);
    expect(services.ledger.getState().revision).toBe(revision + 1);
  });

  it('is refused offline', async () => {
    const { services } = await createOnlineDevice({ isOnline: false });

    await expect(previewHomeCurrency(services, 'EUR')).rejects.toThrow('rates.offline');
  });

  it('counts a record that arrives in the earlier home currency as pending', async () => {
    const { services } = await createOnlineDevice({ homeCurrency: 'EUR' });

    await commitRecords(services, 'transaction', buildTransactionRecord({ homeAmount: '-40.00', homeCurrency: 'GBP' }));

    expect(services.transactions.getTotals({})).toMatchObject({ spentMinor: 0, pendingCount: 1 });
  });

  it('reconverts records that arrive in the earlier home currency', async () => {
    const { services } = await createOnlineDevice({ homeCurrency: 'EUR' });
    await commitRecords(services, 'transaction', buildTransactionRecord({ homeAmount: '-40.00', homeCurrency: 'GBP' }));
    await commitRecords(services, 'budget', BUDGET);

    await fillPendingRates(services);

    expect(services.transactions.getTotals({}).spentMinor).toBe(5000);
    expect(services.ledger.listRecords('budget')[0].monthlyLimit).toBe('250.00');
  });
});
