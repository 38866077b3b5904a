import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import {
  createHouseholdWithTransaction,
  editRecord,
  expectConvergence,
  getStatus,
  listPayees,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import { buildTransactionRecord, commitRecords, fileTransaction } from '../../../../test/utils/records';

describe('a rewritten remote', () => {
  /** The remote forgets that "Old" was renamed and that "Lost" was added. Ben has "Pending" to push. */
  async function rewindRemote() {
    const household = await createHouseholdWithTransaction({ payee: 'Old' });
    const { remote, first, second, id } = household;
    await editRecord(first, 'transaction', id, { payee: 'Renamed', date: '2027-03-01' });
    await fileTransaction(first.services, { payee: 'Lost' });
    await syncDevices(first, second);
    remote.runGit('update-ref', 'refs/heads/main', 'main~2');
    await fileTransaction(second.services, { payee: 'Pending' });
    await syncDevices(second);
    return household;
  }

  it('changes nothing until the user answers', async () => {
    const { remote, second } = await rewindRemote();

    await syncDevices(second);

    expect(getStatus(second)).toMatchObject({
      state: 'question',
      pendingCount: 1,
      question: { kind: 'rewritten', deletedCount: 1, changedCount: 1 },
    });
    expect(listPayees(second)).toEqual(['Lost', 'Pending', 'Renamed']);
    expect(remote.listFiles('transactions')).toHaveLength(1);
  });

  it.each([
    ['restore', ['Lost', 'Pending', 'Renamed']],
    ['accept', ['Old', 'Pending']],
  ] as const)('keeps the pending change with the answer %s', async (answer, expectedPayees) => {
    const { remote, second } = await rewindRemote();

    await second.services.sync.answerQuestion(answer);

    expect(listPayees(second)).toEqual(expectedPayees);
    expect(remote.listFiles('transactions')).toHaveLength(expectedPayees.length);
    expect(getStatus(second).state).toBe('synced');
  });

  it('asks the other device nothing once one has restored it', async () => {
    const { remote, first, second } = await rewindRemote();
    await second.services.sync.answerQuestion('restore');

    await syncDevices(first);

    expectConvergence(remote, first, second);
  });

  it.each([
    ['restore', ['Corner Shop']],
    ['accept', []],
  ] as const)('whose branch was deleted is seeded again with the answer %s', async (answer, expectedPayees) => {
    const { remote, second } = await createHouseholdWithTransaction();
    remote.runGit('update-ref', '-d', 'refs/heads/main');
    await syncDevices(second);

    await second.services.sync.answerQuestion(answer);

    expect(listPayees(second)).toEqual(expectedPayees);
    expect(remote.listFiles()).toContain('ledger.json');
    expectConvergence(remote, second);
  });
});

describe('a mass deletion', () => {
  async function deleteRemotely(deletedCount: number, transactionCount: number) {
    const household = await createHousehold();
    const { first, second } = household;
    const records = Array.from({ length: transactionCount }, () => buildTransactionRecord());
    await commitRecords(first.services, 'transaction', ...records);
    await syncDevices(first, second);
    await removeRecord(first, 'transaction', ...records.splice(0, deletedCount).map(({ id }) => id));
    await syncDevices(first, second);
    return { ...household, remainingRecords: records };
  }

  it.each([
    [20, 30, 'synced'],
    [21, 30, 'question'],
    [21, 100, 'synced'],
  ])('of %d transactions in %d leaves the state %s', async (deletedCount, transactionCount, expectedState) => {
    const { second } = await deleteRemotely(deletedCount, transactionCount);

    expect(getStatus(second).state).toBe(expectedState);
  });

  it.each([
    ['restore', 30],
    ['accept', 5],
  ] as const)('answered with %s leaves %d transactions on both devices', async (answer, expectedCount) => {
    const { remote, first, second } = await deleteRemotely(25, 30);

    await second.services.sync.answerQuestion(answer);
    await syncDevices(first);

    expect(listPayees(first)).toHaveLength(expectedCount);
    expectConvergence(remote, first, second);
  });

  it('is asked about again if it grew before the answer', async () => {
    const { first, second, remainingRecords } = await deleteRemotely(25, 30);
    await removeRecord(first, 'transaction', remainingRecords[0]!.id);
    await syncDevices(first);

    await second.services.sync.answerQuestion('accept');

    expect(getStatus(second).question).toMatchObject({ kind: 'massDeletion', deletedCount: 26 });
  });

  it('is not inferred from files that only moved', async () => {
    const { first, second, remainingRecords } = await deleteRemotely(0, 30);
    await commitRecords(
      first.services,
      'transaction',
      ...remainingRecords.map((record) => ({ ...record, date: '2026-05-01' })),
    );

    await syncDevices(first, second);

    expect(getStatus(second).state).toBe('synced');
  });
});
