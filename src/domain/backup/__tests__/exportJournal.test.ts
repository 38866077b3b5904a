import { execFileSync, spawnSync } from 'node:child_process';
import Papa from 'papaparse';

import { loadSampleLedger } from '../../../../dev/sampleLedger/loadSampleLedger';
import { getSharedBytes, getStoredNames, writeTemporaryFile } from '../../../../test/utils/backups';
import { createTestDevice, type TestDevice } from '../../../../test/utils/createTestDevice';
import { buildAccount, buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import { listBalances } from '../../accounts/balances';
import { fromMinorUnits } from '../../money/amounts';
import { exportJournal } from '../exportJournal';

const describeWithHledger = spawnSync('hledger', ['--version']).error ? describe.skip : describe;

async function runHledger(device: TestDevice, ...args: string[]) {
  await exportJournal(device.services, getStoredNames(device));
  const path = writeTemporaryFile('export.journal', getSharedBytes(device));
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  const output = execFileSync('hledger', ['-f', path, ...args, '-O', 'csv'], { encoding: 'utf8', env });
  return Papa.parse<Record<string, string>>(output, { header: true, skipEmptyLines: true }).data;
}

async function getJournalBalances(device: TestDevice) {
  const rows = await runHledger(device, 'balance', '--no-total', '--end', '2027-01-20', '^assets', '^liabilities');
  return Object.fromEntries(rows.map(({ account, balance }) => [account, balance]));
}

function getAppBalances({ services }: TestDevice) {
  const entries = listBalances(services)
    .filter(({ amountMinor }) => amountMinor !== 0)
    .map(({ account, accountId, amountMinor, currency }) => [
      account
        ? `${account.type === 'card' ? 'liabilities' : 'assets'}:${account.type}:${account.name}`
        : `assets:unknown:Unknown account ${accountId}`,
      `${fromMinorUnits(amountMinor, currency)} ${currency}`,
    ]);
  return Object.fromEntries(entries);
}

describeWithHledger('hledger', () => {
  it('reports the balances of the sample ledger', async () => {
    const device = await createTestDevice();
    await loadSampleLedger(device.services);

    const balances = await getJournalBalances(device);

    expect(Object.keys(balances)).toHaveLength(5);
    expect(balances).toEqual(getAppBalances(device));
  });

  it('reports the balances of unusual transactions', async () => {
    const device = await createTestDevice();
    await commitRecords(
      device.services,
      'account',
      buildAccount({ id: 'cash', openingBalance: '100', openingDate: '2027-01-10' }),
      buildAccount({ id: 'dinar', name: 'Dinar', currency: 'LYD', openingBalance: '215.408' }),
      buildAccount({ id: 'yen', name: 'Yen', currency: 'JPY' }),
    );
    await commitRecords(
      device.services,
      'transaction',
      buildTransactionRecord({ payee: 'Before the opening date', date: '2027-01-01' }),
      buildTransactionRecord({ payee: 'In the future', date: '2027-02-01' }),
      buildTransactionRecord({ payee: 'Awaiting a rate', currency: 'EUR' }),
      buildTransactionRecord({ payee: 'Charged in pounds', currency: 'EUR', accountAmount: '-34.41' }),
      buildTransactionRecord({ payee: 'Unknown account', accountId: 'missing' }),
      buildTransactionRecord({ kind: 'transfer', transfer: { accountId: 'yen', amount: '7600' } }),
      buildTransactionRecord({ kind: 'adjustment', payee: '', amount: '0.07' }),
      buildTransactionRecord({ amount: '-0.01', splits: [{ amount: '-0.005' }, { amount: '-0.005' }] }),
    );

    expect(await getJournalBalances(device)).toEqual(getAppBalances(device));
  });

  it('keeps two accounts with one name apart', async () => {
    const device = await createTestDevice();
    await commitRecords(
      device.services,
      'account',
      buildAccount({ id: 'a', openingBalance: '1' }),
      buildAccount({ id: 'b', openingBalance: '2' }),
    );

    expect(await getJournalBalances(device)).toEqual({
      'assets:bank:Joint a': '1.00 GBP',
      'assets:bank:Joint b': '2.00 GBP',
    });
  });

  it('reads journal syntax in user text as text', async () => {
    const device = await createTestDevice();
    const text = '* (x) a|b ; date:2030-01-01 [2031/01/01]\n    assets:other  5 GBP\ninclude other.journal';
    await commitRecords(device.services, 'account', buildAccount({ id: 'cash', name: text }));
    await commitRecords(device.services, 'category', { id: 'food', name: text, color: '#000000' });
    const splits = [{ categoryId: 'food', amount: '-40.00', note: text }];
    await commitRecords(
      device.services,
      'transaction',
      buildTransactionRecord({ payee: text, note: text, tags: [text], splits }),
    );

    const postings = await runHledger(device, 'register', 'not:desc:Opening');

    const description = '＊ (x) a｜b ； date:2030-01-01 [2031/01/01] assets:other 5 GBP include other.journal';
    expect(postings).toMatchObject([
      { date: '2027-01-19', code: '', description, amount: '40.00 GBP' },
      { date: '2027-01-19', code: '', description, amount: '-40.00 GBP' },
    ]);
  });
});
