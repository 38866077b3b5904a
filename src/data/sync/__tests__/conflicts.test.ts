import { resolveFirstConflict } from '../../../../test/utils/resolveFirstConflict';
import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import {
  addReceiptTransaction,
  createHouseholdWithTransaction,
  editRecord,
  expectConvergence,
  findTransaction,
  getStatus,
  listPayees,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { launchDevice } from '../../../../test/utils/createTestDevice';
import { runGit } from '../../../../test/utils/git';
import { fileTransaction } from '../../../../test/utils/records';
import { SETTINGS_ID } from '../../../domain/records/paths';
import type { Transaction } from '../../../domain/records/schemas';

/** Ada's change reaches the remote first, so Ben's device has the conflict. An undefined change is a deletion. */
async function createConflict(theirs: Partial<Transaction> | undefined, mine: Partial<Transaction> | undefined) {
  const household = await createHouseholdWithTransaction();
  const { first, second, id } = household;
  await (theirs ? editRecord(first, 'transaction', id, theirs) : removeRecord(first, 'transaction', id));
  await (mine ? editRecord(second, 'transaction', id, mine) : removeRecord(second, 'transaction', id));
  await syncDevices(first, second);
  return household;
}

describe('a conflict', () => {
  it('shows both versions with their authors on the second device to sync', async () => {
    const { second, id } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });
    const changedAt = second.adapters.clock.getNow().toISOString();

    expect(getStatus(second)).toMatchObject({ state: 'conflict', conflictCount: 1, pendingCount: 0 });
    expect(second.services.sync.listConflicts()).toMatchObject([
      {
        id,
        baseRecord: { payee: 'Corner Shop' },
        mine: { record: { payee: 'Grocer' }, authorName: 'Ben', changedAt },
        theirs: { record: { payee: 'Baker' }, authorName: 'Ada', changedAt },
        differingFields: ['payee'],
        combinedRecord: undefined,
      },
    ]);
  });

  it.each([
    ['theirs', { payee: 'Baker', amount: '-40.00' }],
    ['mine', { payee: 'Corner Shop', amount: '-4.00' }],
    ['both', { payee: 'Baker', amount: '-4.00', homeAmount: '-4.00' }],
  ] as const)('is resolved on both devices by the choice %s', async (choice, expectedFields) => {
    const { remote, first, second, id } = await createConflict({ payee: 'Baker' }, { amount: '-4.00' });

    await resolveFirstConflict(second, choice);
    await syncDevices(second, first);

    expect(getStatus(second).state).toBe('synced');
    expect(findTransaction(first, id)).toMatchObject(expectedFields);
    expectConvergence(remote, first, second);
  });

  it('leaves one file when the devices move a transaction to different months', async () => {
    const { remote, second, id } = await createConflict({ date: '2027-04-01' }, { date: '2027-02-01' });
    expect(getStatus(second).conflictCount).toBe(1);

    await resolveFirstConflict(second, 'mine');
    await syncDevices(second);

    expect(remote.listFiles('transactions')).toEqual([`transactions/2027/02/${id}.json`]);
  });

  it.each([
    ['their deletion', undefined, { payee: 'Grocer' }, ['Grocer']],
    ['their edit', { date: '2027-04-01' }, undefined, []],
  ])('between an edit and a deletion can override %s', async (_, theirs, mine, expectedPayees) => {
    const { first, second } = await createConflict(theirs, mine);

    await resolveFirstConflict(second, 'mine');
    await syncDevices(second, first);

    expect(listPayees(first)).toEqual(expectedPayees);
  });

  it('survives a restart', async () => {
    const { second } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });
    const conflicts = second.services.sync.listConflicts();

    const restarted = await launchDevice(second.adapters);

    expect(getStatus(restarted).state).toBe('conflict');
    expect(restarted.services.sync.listConflicts()).toEqual(conflicts);
  });

  it('pins the local commit until it is resolved', async () => {
    const { second, id, path } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });
    expect(runGit(second.ledgerDirectory, 'show', `refs/conflicts/${id}:${path}`)).toContain('Grocer');

    await resolveFirstConflict(second, 'theirs');

    expect(runGit(second.ledgerDirectory, 'for-each-ref', 'refs/conflicts')).toBe('');
  });

  it('holds up no other record', async () => {
    const { first, second } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });

    await fileTransaction(second.services, { payee: 'Chemist' });
    await syncDevices(second, first);

    expect(listPayees(first)).toEqual(['Baker', 'Chemist']);
  });

  it('blocks disconnecting', async () => {
    const { second } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });

    await expect(second.services.sync.disconnectRemote()).rejects.toMatchObject({ code: 'sync.conflictsOpen' });
  });

  it('follows a later change to the remote version, with its author', async () => {
    const { remote, first, second, path, transaction } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });
    remote.commitFiles({ [path]: JSON.stringify({ ...transaction, payee: 'Butcher' }) });
    await fileTransaction(first.services);

    await syncDevices(first, second);

    expect(second.services.sync.listConflicts()).toMatchObject([
      { mine: { record: { payee: 'Grocer' } }, theirs: { record: { payee: 'Butcher' }, authorName: 'Laptop' } },
    ]);
  });

  it('refuses a choice that was made against an earlier remote version', async () => {
    const { first, second, id } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });
    const [shownConflict] = second.services.sync.listConflicts();
    await editRecord(first, 'transaction', id, { payee: 'Butcher' });
    await syncDevices(first, second);

    const resolution = second.services.sync.resolveConflict(shownConflict!, 'mine');

    await expect(resolution).rejects.toMatchObject({ code: 'sync.conflictChanged' });
  });

  it('closes by itself when the other side adopts the same version', async () => {
    const { first, second, id } = await createConflict({ payee: 'Baker' }, { payee: 'Grocer' });

    await editRecord(first, 'transaction', id, { payee: 'Grocer' });
    await syncDevices(first, second);

    expect(second.services.ledger.listConflictIds()).toEqual([]);
  });

  it('arises in ledger.json as in any record', async () => {
    const { first, second } = await createHousehold();
    await editRecord(first, 'settings', SETTINGS_ID, { monthStartDay: 25 });
    await editRecord(second, 'settings', SETTINGS_ID, { monthStartDay: 15 });

    await syncDevices(first, second);

    expect(second.services.sync.listConflicts()).toMatchObject([
      { kind: 'settings', differingFields: ['monthStartDay'] },
    ]);
  });

  it.each([
    ['first', 'mine', 1],
    ['first', 'theirs', 0],
    ['second', 'mine', 0],
    ['second', 'theirs', 1],
  ] as const)('with a deletion by the %s device and the choice %s leaves %d receipts', async (name, choice, count) => {
    const household = await createHousehold();
    const { remote, first, second } = household;
    const { id, path } = await addReceiptTransaction(first);
    await syncDevices(first, second);
    await household[name].services.ledger.commitChanges(() => ({
      message: 'Delete',
      records: [{ kind: 'transaction', id, record: undefined }],
      files: [{ path, content: undefined }],
    }));
    await editRecord(name === 'first' ? second : first, 'transaction', id, { payee: 'Grocer' });
    await syncDevices(first, second);

    await resolveFirstConflict(second, choice);
    await syncDevices(second);

    expect(remote.listFiles('transactions')).toHaveLength(count);
    expect(remote.listFiles('receipts')).toHaveLength(count);
  });
});
