import { randomBytes } from 'node:crypto';

import { createHousehold, type Household, syncDevices } from './connectDevices';
import type { FakeRemote } from './createFakeRemote';
import type { TestDevice } from '../utils/createTestDevice';
import { dumpIndex } from '../utils/dumpIndex';
import { runGit } from '../utils/git';
import { buildTransactionRecord, commitRecords, fileTransaction, getCashAccountId } from '../utils/records';
import { deleteRecord, getRecord, putRecord } from '../../src/domain/ledger/changes';
import { getReceiptPath, getRecordPath } from '../../src/domain/records/paths';
import type { RecordByKind, RecordKind, Transaction } from '../../src/domain/records/schemas';
import type { TransactionFields } from '../../src/domain/transactions/transactionForm';

export function editRecord<Kind extends RecordKind>(
  { services }: TestDevice,
  kind: Kind,
  id: string,
  fields: Partial<RecordByKind[Kind]>,
) {
  return commitRecords(services, kind, { ...getRecord(services.ledger, kind, id), ...fields });
}

export function removeRecord({ services }: TestDevice, kind: RecordKind, ...ids: string[]) {
  const records = ids.map((id) => deleteRecord(kind, id));
  return services.ledger.commitChanges(() => ({ message: `Delete ${kind}`, records }));
}

export function findTransaction({ services }: TestDevice, id: string) {
  return services.ledger.findRecord('transaction', id);
}

export function getStatus({ services }: TestDevice) {
  return services.sync.getState();
}

/** Lists the payee of every indexed transaction, sorted. */
export function listPayees(device: TestDevice): string[] {
  return dumpIndex(device)
    .transactions!.map((row) => JSON.parse(row).payee)
    .sort();
}

/** Commits a transaction with a receipt that is too large for the blob filter. */
export async function addReceiptTransaction({ services }: TestDevice, byteCount = 30_000) {
  const record = buildTransactionRecord({ accountId: getCashAccountId(services) });
  const receipt = { path: getReceiptPath(record.id), content: new Uint8Array(randomBytes(byteCount)) };
  const records = [putRecord('transaction', { ...record, receiptPath: receipt.path })];
  await services.ledger.commitChanges(() => ({ message: 'Add a receipt', records, files: [receipt] }));
  return { id: record.id, ...receipt };
}

/** A household in which both devices hold one transaction. */
export async function createHouseholdWithTransaction(
  fields?: Partial<TransactionFields>,
): Promise<Household & { transaction: Transaction; id: string; path: string }> {
  const household = await createHousehold();
  const transaction = await fileTransaction(household.first.services, fields);
  await syncDevices(household.first, household.second);
  return { ...household, transaction, id: transaction.id, path: getRecordPath('transaction', transaction) };
}

/** Checks that every device is at the remote's head with the same index. */
export function expectConvergence(remote: FakeRemote, ...devices: TestDevice[]): void {
  for (const device of devices) {
    expect(runGit(device.ledgerDirectory, 'rev-parse', 'HEAD')).toBe(remote.runGit('rev-parse', 'main'));
    expect(dumpIndex(device)).toEqual(dumpIndex(devices[0]!));
  }
}
