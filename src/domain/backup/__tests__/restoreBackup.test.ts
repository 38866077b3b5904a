import { loadSampleLedger } from '../../../../dev/sampleLedger/loadSampleLedger';
import { addReceiptTransaction, editRecord } from '../../../../test/fakeRemote/householdRecords';
import { buildZip, exportZip, readZip, restoreZip } from '../../../../test/utils/backups';
import { createTestAdapters } from '../../../../test/utils/createTestAdapters';
import { createTestDevice, launchDevice, type TestDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import { commitWithGit, runGit } from '../../../../test/utils/git';
import { buildAccount, buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { getDefaultCategoryId } from '../../categories/defaultCategories';
import { undoCommit } from '../../ledger/undoCommit';
import { readBackup } from '../readBackup';
import { planRestore, restoreBackup } from '../restoreBackup';

const SETTINGS = { formatVersion: 1, homeCurrency: 'GBP' };
const TRANSACTION = buildTransactionRecord({ id: 'lunch' });
const TRANSACTION_PATH = 'transactions/2027/01/lunch.json';
const FILES = { 'ledger.json': SETTINGS, [TRANSACTION_PATH]: TRANSACTION };

const createFreshInstall = () => launchDevice(createTestAdapters());
const getTreeId = (device: TestDevice) => runGit(device.ledgerDirectory, 'rev-parse', 'HEAD^{tree}');
const listPaths = (device: TestDevice) =>
  runGit(device.ledgerDirectory, 'ls-tree', '-r', '--name-only', 'HEAD').split('\n');
const findPayee = ({ services }: TestDevice) => services.ledger.findRecord('transaction', 'lunch')?.payee;

describe('onto a fresh install', () => {
  it('gives identical files, hand-written, invalid and unrelated ones included', async () => {
    const source = await createTestDevice();
    await loadSampleLedger(source.services);
    await addReceiptTransaction(source, 150_000);
    commitWithGit(source.ledgerDirectory, {
      'transactions/2020/05/lunch.json': `\uFEFF${JSON.stringify({ mood: 'happy', ...TRANSACTION })}\r\n`,
      'transactions/2020/05/lunch copy.json': JSON.stringify(TRANSACTION),
      'accounts/broken.json': '{',
      'notes/café.txt': '',
    });
    const target = await createFreshInstall();

    await restoreZip(target, await exportZip(await launchDevice(source.adapters)));

    expect(getTreeId(target)).toBe(getTreeId(source));
    await expectConsistentStorage(target);
  });

  it.each(['My backup/', 'budgets/', './', 'Backups\\2027\\'])(
    'finds a ledger that was zipped again under %s',
    async (prefix) => {
      const files = { ...FILES, '.DS_Store': '', '.git/config': '' };
      const repackedFiles = Object.fromEntries(
        Object.entries(files).map(([path, content]) => [prefix + path, content]),
      );
      const device = await createFreshInstall();

      await restoreZip(device, buildZip({ ...repackedFiles, '__MACOSX/._ledger.json': 'metadata' }));

      expect(listPaths(device)).toEqual(Object.keys(FILES));
    },
  );

  it.each(['../outside.txt', '/absolute.txt', 'receipts/../../outside.txt', '.GIT/config', '..\\outside.txt'])(
    'reports and leaves out the path %s',
    async (path) => {
      const device = await createFreshInstall();
      const backup = await readZip(device, buildZip({ ...FILES, [path]: 'text' }));

      expect((await planRestore(device.services, backup)).problems).toMatchObject([{ reason: 'unsafeEntry' }]);
      await restoreBackup(device.services, backup);
      expect(listPaths(device)).toEqual(Object.keys(FILES));
    },
  );

  it('opens a newer format read-only', async () => {
    const device = await createFreshInstall();

    await restoreZip(device, buildZip({ ...FILES, 'ledger.json': { ...SETTINGS, formatVersion: 2 } }));

    expect(device.services.ledger.isReadOnly()).toBe(true);
  });

  it('leaves out an invalid ledger.json, so that onboarding can write one', async () => {
    const device = await createFreshInstall();

    await restoreZip(device, buildZip({ ...FILES, 'ledger.json': '{' }));

    expect(listPaths(device)).toEqual([TRANSACTION_PATH]);
  });
});

describe('into an existing ledger', () => {
  it('replaces the settings, Cash account and default categories of an unused ledger', async () => {
    const source = await createTestDevice({ homeCurrency: 'EUR' });
    await editRecord(source, 'category', getDefaultCategoryId('groceries'), { name: 'Food' });
    const target = await createTestDevice();

    await restoreZip(target, await exportZip(source));

    expect(getTreeId(target)).toBe(getTreeId(source));
  });

  it('makes no commit for its own backup', async () => {
    const device = await createTestDevice();
    await addReceiptTransaction(device);

    expect(await restoreZip(device, await exportZip(device))).toBeUndefined();
  });

  it.each([
    ['keeps a transaction that was edited after the backup', '2027-01-20T10:00:00.000Z', 'Bakery'],
    ['takes a transaction that the backup edited later', '2027-01-18T10:00:00.000Z', 'Corner Shop'],
  ])('%s', async (_, updatedAt, expectedPayee) => {
    const device = await createTestDevice();
    await commitRecords(device.services, 'transaction', {
      ...TRANSACTION,
      date: '2026-12-01',
      payee: 'Bakery',
      updatedAt,
    });

    await restoreZip(device, buildZip(FILES));

    expect(findPayee(device)).toBe(expectedPayee);
    expect(device.services.ledger.listInvalidFiles()).toEqual([]);
  });

  it('keeps its own version of an account', async () => {
    const device = await createTestDevice();
    await commitRecords(device.services, 'account', buildAccount({ id: 'joint', name: 'Household' }));

    await restoreZip(device, buildZip({ ...FILES, 'accounts/joint.json': buildAccount({ id: 'joint' }) }));

    expect(device.services.ledger.findRecord('account', 'joint')?.name).toBe('Household');
  });

  it('reports and leaves out an invalid record', async () => {
    const device = await createTestDevice();
    const backup = await readZip(device, buildZip({ ...FILES, [TRANSACTION_PATH]: { ...TRANSACTION, amount: 'ten' } }));

    const { problems } = await planRestore(device.services, backup);

    expect(problems).toMatchObject([
      { path: TRANSACTION_PATH, reason: 'invalidField', field: 'amount', value: '"ten"' },
    ]);
    expect(await restoreBackup(device.services, backup)).toBeUndefined();
  });

  it('never overwrites an invalid file', async () => {
    const { adapters, ledgerDirectory } = await createTestDevice();
    commitWithGit(ledgerDirectory, { [TRANSACTION_PATH]: '{' });

    expect(await restoreZip(await launchDevice(adapters), buildZip(FILES))).toBeUndefined();
  });

  it('counts an amount in another home currency as awaiting a rate', async () => {
    const device = await createTestDevice();
    await fileTransaction(device.services);
    const transaction = { ...TRANSACTION, currency: 'EUR', homeAmount: '-40.00' };

    await restoreZip(
      device,
      buildZip({ 'ledger.json': { ...SETTINGS, homeCurrency: 'EUR' }, [TRANSACTION_PATH]: transaction }),
    );

    expect(device.services.transactions.getTotals({})).toMatchObject({ spentMinor: 4000, pendingCount: 1 });
  });

  it('refuses a newer format', async () => {
    const zip = buildZip({ ...FILES, 'ledger.json': { ...SETTINGS, formatVersion: 2 } });

    await expect(restoreZip(await createTestDevice(), zip)).rejects.toMatchObject({ code: 'backup.newerFormat' });
  });

  it('is undone in one step', async () => {
    const source = await createTestDevice();
    await addReceiptTransaction(source);
    const target = await createTestDevice();
    const treeId = getTreeId(target);

    await undoCommit(target.services, (await restoreZip(target, await exportZip(source)))!);

    expect(getTreeId(target)).toBe(treeId);
  });
});

it('refuses a zip that holds no record', async () => {
  await expect(readZip(await createFreshInstall(), buildZip({ 'photo.jpg': '' }))).rejects.toMatchObject({
    code: 'backup.noLedger',
  });
});

it('refuses a file over the size limit without reading it', async () => {
  const file = { name: 'film.zip', byteCount: 2 ** 30, readBytes: jest.fn() };

  await expect(readBackup((await createFreshInstall()).services, file)).rejects.toMatchObject({
    code: 'backup.tooLarge',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});
