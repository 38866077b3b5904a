import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import { commitWithGit, runGit } from '../../../../test/utils/git';
import { buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';

const RECORD = buildTransactionRecord({ id: 'lunch' });
const PATH = 'transactions/2027/01/lunch.json';

async function createDeviceWithFiles(contentByPath) {
  const { adapters, ledgerDirectory } = await launchDevice((await createTestDevice()).adapters);
  commitWithGit(ledgerDirectory, contentByPath);
  return launchDevice(adapters);
}

it("counts a transaction that is in the wrong month's directory", async () => {
  const { services } = await createDeviceWithFiles({ 'transactions/2020/05/lunch.json': JSON.stringify(RECORD) });

  expect(services.transactions.getTotals({ startDate: '2027-01-01' }).spentMinor).toBe(4000);
});

it('lists an invalid file with its path, field and value', async () => {
  const { services } = await createDeviceWithFiles({ [PATH]: JSON.stringify({ ...RECORD, amount: -40 }) });

  expect(services.ledger.listInvalidFiles()).toEqual([
    { path: PATH, reason: 'invalidField', field: 'amount', value: '-40' },
  ]);
});

it('lists a record file over 1 MB without parsing it', async () => {
  const { services } = await createDeviceWithFiles({
    [PATH]: JSON.stringify({ ...RECORD, note: 'x'.repeat(1_000_000) }),
  });

  expect(services.ledger.listInvalidFiles()).toMatchObject([{ path: PATH, reason: 'tooLarge' }]);
});

it('never overwrites an invalid file', async () => {
  const { services } = await createDeviceWithFiles({ [PATH]: '{ broken' });

  await expect(commitRecords(services, 'transaction', RECORD)).rejects.toMatchObject({ code: 'ledger.pathOccupied' });
});

it('edits a record in place when an invalid file has its usual path', async () => {
  const { services } = await createDeviceWithFiles({
    [PATH]: '{ broken',
    'transactions/lunch.json': JSON.stringify(RECORD),
  });

  await commitRecords(services, 'transaction', { ...RECORD, payee: 'Deli' });

  expect(services.ledger.findRecord('transaction', 'lunch').payee).toBe('Deli');
  expect(services.ledger.listInvalidFiles()).toMatchObject([{ path: PATH }]);
});

it('counts the file at the usual path when two have the same id', async () => {
  const copyPath = 'transactions/2027/01/a copy.json';
  const device = await createDeviceWithFiles({
    [copyPath]: JSON.stringify({ ...RECORD, amount: '-1.00' }),
    [PATH]: JSON.stringify(RECORD),
  });

  expect(device.services.transactions.getTotals({}).spentMinor).toBe(4000);
  expect(device.services.ledger.listInvalidFiles()).toMatchObject([{ path: copyPath, reason: 'duplicateId' }]);
});

it('keeps unknown fields through an edit', async () => {
  const { services, ledgerDirectory } = await createDeviceWithFiles({
    [PATH]: JSON.stringify({ ...RECORD, project: { code: 7, owner: null } }),
  });

  await commitRecords(services, 'transaction', {
    ...services.ledger.findRecord('transaction', 'lunch'),
    payee: 'Deli',
  });

  expect(JSON.parse(runGit(ledgerDirectory, 'show', `HEAD:${PATH}`)).project).toEqual({ code: 7, owner: null });
});

it('keeps unrelated files through a save', async () => {
  const device = await createDeviceWithFiles({
    'transactions.txt': 'a',
    'transactions-old/é.md': 'b',
    '😀': 'c',
    '\uFB01': 'd',
  });

  await fileTransaction(device.services);

  expect(runGit(device.ledgerDirectory, 'diff', '--shortstat', 'HEAD~', 'HEAD')).toMatch(/^1 file changed/);
  await expectConsistentStorage(device);
});

it('opens a newer format read-only', async () => {
  const { services } = await createDeviceWithFiles({ 'ledger.json': '{"formatVersion": 2, "homeCurrency": "GBP"}' });

  await expect(fileTransaction(services)).rejects.toMatchObject({ code: 'ledger.readOnly' });
});

it('keeps the last valid settings while ledger.json is broken', async () => {
  const { services } = await createDeviceWithFiles({ 'ledger.json': '' });

  expect(services.ledger.getSettings().homeCurrency).toBe('GBP');
});
