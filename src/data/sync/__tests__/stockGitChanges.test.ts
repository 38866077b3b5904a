import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';

import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import type { FakeRemote } from '../../../../test/fakeRemote/createFakeRemote';
import {
  createHouseholdWithTransaction,
  editRecord,
  expectConvergence,
  getStatus,
  listPayees,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { commitWithGit, runGit } from '../../../../test/utils/git';
import { buildTransactionRecord, fileTransaction } from '../../../../test/utils/records';
import { getRecordPath } from '../../../domain/records/paths';
import type { Transaction } from '../../../domain/records/schemas';
import { buildTreeEntry, FILE_MODE } from '../../git/treeFormat';

function buildTransactionFile(fields: Partial<Transaction>): Record<string, string> {
  const record = buildTransactionRecord(fields);
  return { [getRecordPath('transaction', record)]: JSON.stringify(record) };
}

/** Commits `receipts/<name>` with plumbing commands, since `git add` refuses an unsafe name. */
function commitUnsafeEntry(remote: FakeRemote, name: string): void {
  const treePath = join(remote.repositoryDirectory, 'raw-tree');
  fs.writeFileSync(treePath, buildTreeEntry(name, FILE_MODE, remote.runGit('rev-parse', 'main:README.md')).bytes);
  const treeId = remote.runGit('hash-object', '-w', '--literally', '-t', 'tree', treePath);
  const input = `${remote.runGit('ls-tree', 'main')}\n040000 tree ${treeId}\treceipts\n`;
  const rootId = execFileSync('git', ['mktree'], { cwd: remote.repositoryDirectory, input }).toString().trim();
  remote.runGit('update-ref', 'refs/heads/main', remote.runGit('commit-tree', '-p', 'main', '-m', 'Add', rootId));
}

describe('a change made with stock git', () => {
  it('shows an added and an edited record', async () => {
    const { remote, second, id } = await createHouseholdWithTransaction();
    remote.commitFiles({
      ...buildTransactionFile({ payee: 'Added' }),
      ...buildTransactionFile({ id, payee: 'Edited' }),
    });

    await syncDevices(second);

    expect(listPayees(second)).toEqual(['Added', 'Edited']);
  });

  it('rebases onto a merge commit whose first parent lacks the base', async () => {
    const { remote, first, second } = await createHousehold();
    const clone = remote.cloneRepository();
    commitWithGit(clone, buildTransactionFile({ payee: 'Laptop' }));
    await fileTransaction(second.services, { payee: 'Baker' });
    await syncDevices(second);
    runGit(clone, 'pull', '--no-rebase', '--no-edit');
    runGit(clone, 'push');
    await fileTransaction(second.services, { payee: 'Grocer' });

    await syncDevices(second, first);

    expect(listPayees(first)).toEqual(['Baker', 'Grocer', 'Laptop']);
    expectConvergence(remote, first, second);
  });

  it('matches a renamed file to a local edit by the id inside it', async () => {
    const { remote, second, id, path } = await createHouseholdWithTransaction();
    remote.commitFiles({ [path]: undefined, 'transactions/shop.json': remote.readFile(path) });
    await editRecord(second, 'transaction', id, { payee: 'Grocer' });

    await syncDevices(second);

    expect(remote.listFiles('transactions')).toEqual([path]);
    expect(listPayees(second)).toEqual(['Grocer']);
  });

  it('leaves a second file with the same id untouched by a local edit', async () => {
    const { remote, second, id, path } = await createHouseholdWithTransaction();
    remote.commitFiles({ 'transactions/copy.json': remote.readFile(path) });
    await editRecord(second, 'transaction', id, { payee: 'Grocer' });

    await syncDevices(second);

    expect(listPayees(second)).toEqual(['Grocer']);
    expect(second.services.ledger.listInvalidFiles()).toMatchObject([
      { path: 'transactions/copy.json', reason: 'duplicateId' },
    ]);
  });

  it('downloads a record that is larger than the blob filter', async () => {
    const { remote, second } = await createHousehold();
    remote.commitFiles(buildTransactionFile({ payee: 'Long note', note: 'x'.repeat(50_000) }));

    await syncDevices(second);

    expect(listPayees(second)).toEqual(['Long note']);
  });

  it('lists a record file over 1 MB without parsing it', async () => {
    const { remote, second } = await createHousehold();
    remote.commitFiles(buildTransactionFile({ note: 'x'.repeat(1_000_000) }));

    await syncDevices(second);

    expect(second.services.ledger.listInvalidFiles()).toMatchObject([{ reason: 'tooLarge' }]);
  });

  it('never writes a symbolic link to disk, and keeps it on the remote', async () => {
    const { remote, second } = await createHousehold();
    const clone = remote.cloneRepository();
    fs.symlinkSync('../README.md', join(clone, 'accounts/link.json'));
    commitWithGit(clone, {});
    runGit(clone, 'push');
    await fileTransaction(second.services);

    await syncDevices(second);
    await second.services.sync.downloadMissingFiles();

    expect(fs.readdirSync(join(second.ledgerDirectory, 'accounts'))).not.toContain('link.json');
    expect(second.services.ledger.listInvalidFiles()).toEqual([{ path: 'accounts/link.json', reason: 'unsafeEntry' }]);
    expect(remote.runGit('ls-tree', 'main', 'accounts/link.json')).toMatch(/^120000/);
  });

  it.each(['../../escaped', '.git'])('never writes the unsafe name %s to disk', async (name) => {
    const { remote, second } = await createHousehold();
    commitUnsafeEntry(remote, name);

    await syncDevices(second);
    const download = second.services.sync.downloadFile(`receipts/${name}`);

    await expect(download).rejects.toMatchObject({ code: 'sync.fileUnavailable' });
    expect(fs.existsSync(join(second.ledgerDirectory, 'receipts', name))).toBe(false);
    expectConvergence(remote, second);
  });

  it.each([
    ['valid', { formatVersion: 2, homeCurrency: 'GBP' }],
    ['unreadable', { formatVersion: 2, currencies: ['GBP'] }],
  ])('pushes nothing to a newer format whose ledger.json is %s', async (_, settings) => {
    const { remote, second } = await createHousehold();
    await fileTransaction(second.services, { payee: 'Grocer' });
    remote.commitFiles({ 'ledger.json': JSON.stringify(settings) });

    await second.services.sync.syncNow();

    expect(getStatus(second)).toMatchObject({ pendingCount: 1, error: { code: 'sync.newerFormat' } });
    expect(remote.listFiles('transactions')).toEqual([]);
    expect(listPayees(second)).toEqual(['Grocer']);
  });
});

describe('a file that stock git broke', () => {
  async function breakEditedFile() {
    const household = await createHouseholdWithTransaction();
    household.remote.commitFiles({ [household.path]: '{"broken' });
    await editRecord(household.second, 'transaction', household.id, { payee: 'Grocer', date: '2027-03-01' });
    await syncDevices(household.second);
    return { ...household, sync: household.second.services.sync };
  }

  it('is listed with its cause, and a local deletion leaves it untouched', async () => {
    const { remote, second, id, path } = await createHouseholdWithTransaction();
    remote.commitFiles(buildTransactionFile({ id, amount: 'forty' }));
    await removeRecord(second, 'transaction', id);

    await syncDevices(second);

    expect(second.services.ledger.listInvalidFiles()).toMatchObject([{ path, field: 'amount', value: '"forty"' }]);
    expect(remote.readFile(path)).toContain('forty');
  });

  it('keeps a local edit as a conflict that cannot overwrite it', async () => {
    const { remote, sync, path } = await breakEditedFile();
    const [conflict] = sync.listConflicts();

    await expect(sync.resolveConflict(conflict!, 'mine')).rejects.toMatchObject({ code: 'ledger.pathOccupied' });

    expect(conflict).toMatchObject({ invalidFilePath: path, mine: { record: { payee: 'Grocer' } } });
    expect(remote.listFiles('transactions')).toEqual([path]);
  });

  it('takes the local edit once it is repaired', async () => {
    const { remote, second, sync, path, transaction } = await breakEditedFile();
    remote.commitFiles({ [path]: JSON.stringify(transaction) });
    await syncDevices(second);

    await sync.resolveConflict(sync.listConflicts()[0]!, 'mine');

    expect(listPayees(second)).toEqual(['Grocer']);
  });
});
