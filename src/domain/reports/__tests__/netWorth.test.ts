import { buildAccount, commitRecords } from '../../../../test/utils/records';
import type { Services } from '../../services';
import { getNetWorthHistory } from '../netWorth';
import { createLedgerWith } from './createLedgerWith';

const EURO_ACCOUNT = buildAccount({ id: 'cash', currency: 'EUR', openingBalance: '100' });

function listValues(services: Services) {
  return getNetWorthHistory(services, 12).points.map(({ homeMinor }) => homeMinor);
}

function buildEuroRate(date: string, value: string) {
  return { base: 'EUR', quote: 'GBP', date, startDate: date, endDate: date, value, source: 'ecb', isFinal: true };
}

it('starts at the month end before the first transaction', async () => {
  const services = await createLedgerWith({ date: '2026-12-05' });

  expect(getNetWorthHistory(services, 12).points.map(({ date }) => date)).toEqual([
    '2026-11-30',
    '2026-12-31',
    '2027-01-19',
  ]);
});

it('goes back no further than the given number of months', async () => {
  const services = await createLedgerWith({ date: '2015-01-05' });

  expect(getNetWorthHistory(services, 12).first).toMatchObject({ date: '2026-01-31', homeMinor: -4_000 });
});

it('leaves out transactions after today', async () => {
  expect(listValues(await createLedgerWith({ date: '2027-01-20' }))).toEqual([0, 0]);
});

it('does not show a new account as a gain', async () => {
  const services = await createLedgerWith();
  await commitRecords(services, 'account', buildAccount({ openingBalance: '500', openingDate: '2027-01-10' }));

  expect(listValues(services)).toEqual([50_000, 50_000]);
});

it('derives balances before the opening date from the earlier transactions', async () => {
  const services = await createLedgerWith({ date: '2026-12-05', amount: '1500' });
  await commitRecords(
    services,
    'account',
    buildAccount({ id: 'cash', openingBalance: '2000', openingDate: '2027-01-19' }),
  );

  expect(listValues(services)).toEqual([50_000, 200_000, 200_000]);
});

it('values a foreign account at the latest rate in every month', async () => {
  const services = await createLedgerWith({ amount: '-50', currency: 'EUR' });
  await commitRecords(services, 'account', EURO_ACCOUNT);
  services.rates.storeRates([buildEuroRate('2026-12-31', '0.80'), buildEuroRate('2027-01-18', '0.90')]);

  expect(listValues(services)).toEqual([9_000, 4_500]);
});

it('counts a foreign account with no rate as pending', async () => {
  const services = await createLedgerWith({ amount: '-50', currency: 'EUR' });
  await commitRecords(services, 'account', EURO_ACCOUNT);

  expect(getNetWorthHistory(services, 12).first).toMatchObject({ homeMinor: 0, pendingCount: 1 });
});
