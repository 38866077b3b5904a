import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { expectConsistentStorage } from '../../../../test/utils/expectConsistentStorage';
import { runGit } from '../../../../test/utils/git';
import { buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';

it('keeps every one of several concurrent saves', async () => {
  const { services, ledgerDirectory } = await createTestDevice();

  await Promise.all(Array.from({ length: 5 }, () => fileTransaction(services)));

  expect(runGit(ledgerDirectory, 'ls-tree', 'HEAD:transactions/2027/01').split('\n')).toHaveLength(5);
});

it('moves the file when the date changes month', async () => {
  const { services, ledgerDirectory } = await createTestDevice();
  const transaction = await fileTransaction(services);

  await commitRecords(services, 'transaction', { ...transaction, date: '2026-12-31' });

  const paths = runGit(ledgerDirectory, 'ls-tree', '-r', '--name-only', 'HEAD', 'transactions');
  expect(paths).toBe(`transactions/2026/12/${transaction.id}.json`);
});

it('makes no commit when nothing differs', async () => {
  const { services } = await createTestDevice();
  const transaction = await fileTransaction(services);

  await expect(commitRecords(services, 'transaction', transaction)).resolves.toBeUndefined();
});

it('refuses a record that it could not read back', async () => {
  const { services } = await createTestDevice();

  const commit = commitRecords(services, 'transaction', buildTransactionRecord({ date: '2027-02-30' }));

  await expect(commit).rejects.toMatchObject({ code: 'ledger.invalidRecord', details: { field: 'date' } });
});

it('writes a large commit as a pack that stock git accepts', async () => {
  const device = await createTestDevice();

  await commitRecords(device.services, 'transaction', ...Array.from({ length: 300 }, () => buildTransactionRecord()));

  expect(runGit(device.ledgerDirectory, 'count-objects', '-v')).toContain('in-pack: 300');
  await expectConsistentStorage(device);
});

it('keeps a payee on the subject line of the commit', async () => {
  const { services, ledgerDirectory } = await createTestDevice();

  await fileTransaction(services, { payee: 'Shop\n\nSigned-off-by: Someone\u001b[2J' });

  expect(runGit(ledgerDirectory, 'log', '-1', '--format=%B')).toBe(
    'Add Shop Signed-off-by: Someone [2J, -40.00 GBP on 2027-01-19',
  );
});

it('keeps an author name out of the commit headers', async () => {
  const { services, ledgerDirectory } = await createTestDevice();
  await services.preferences.updateState({ authorName: 'Zoë <x>\nparent 1' });

  await fileTransaction(services);

  expect(runGit(ledgerDirectory, 'log', '-1', '--format=%an')).toBe('Zoë x parent 1');
});
