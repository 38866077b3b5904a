// SYNC_SEED_COUNT sets how many seeds run, and SYNC_FIRST_SEED the first, which also repeats a failure.
import fc from 'fast-check';

import { createConnectedDevice, createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import type { FakeRemote } from '../../../../test/fakeRemote/createFakeRemote';
import { cutRequest, dropResponse } from '../../../../test/fakeRemote/faults';
import {
  editRecord,
  expectConvergence,
  findTransaction,
  getStatus,
  removeRecord,
} from '../../../../test/fakeRemote/householdRecords';
import type { TestDevice } from '../../../../test/utils/createTestDevice';
import { buildTransactionRecord, commitRecords } from '../../../../test/utils/records';
import { addDays } from '../../../domain/dates/calendar';
import type { Transaction } from '../../../domain/records/schemas';
import type { ConflictChoice } from '../../../domain/sync/conflicts';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 5) }, (_, index) => FIRST_SEED + index);
const FIELDS = ['date', 'note', 'payee'] as const;

const operationArbitrary = fc.record({
  type: fc.constantFrom('add', 'edit', 'edit', 'edit', 'edit', 'delete', 'sync', 'sync', 'sync', 'resolve'),
  deviceIndex: fc.nat(2),
  recordIndex: fc.nat(2),
  field: fc.constantFrom(...FIELDS),
  choice: fc.constantFrom<ConflictChoice>('mine', 'theirs', 'both'),
  pushFault: fc.constantFrom(undefined, undefined, undefined, cutRequest, dropResponse),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Tracks what must survive. Every written value is unique, and is released only by a user who sees it go. */
class ExpectedLedger {
  readonly ids: string[] = [];
  readonly deletedIds = new Set<string>();
  readonly values = new Set<string | undefined>();
  private valueCount = 0;

  /** Successive dates are in different months, so editing a date moves the file. */
  createValue(field: Operation['field']): string {
    const value = field === 'date' ? addDays('2020-01-01', 31 * ++this.valueCount) : `${field} ${++this.valueCount}`;
    this.values.add(value);
    return value;
  }

  releaseValues(replaced: Transaction | undefined, replacement: Transaction | undefined): void {
    for (const field of FIELDS) if (replaced?.[field] !== replacement?.[field]) this.values.delete(replaced?.[field]);
  }
}

async function addTransaction(expected: ExpectedLedger, { services }: TestDevice) {
  const fields = Object.fromEntries(FIELDS.map((field) => [field, expected.createValue(field)]));
  const id = `record-${expected.ids.length}`;
  expected.ids.push(id);
  await commitRecords(services, 'transaction', buildTransactionRecord({ id, ...fields }));
}

async function resolveConflicts(expected: ExpectedLedger, { services }: TestDevice, preferredChoice: ConflictChoice) {
  for (const conflict of services.sync.listConflicts()) {
    if (conflict.kind !== 'transaction') throw new Error(`Unexpected conflict of kind ${conflict.kind}`);
    const choice = preferredChoice === 'both' && !conflict.combinedRecord ? 'mine' : preferredChoice;
    const versions = { mine: conflict.mine.record, theirs: conflict.theirs.record, both: conflict.combinedRecord };
    if (choice === 'mine') expected.releaseValues(versions.theirs, versions.mine);
    if (choice === 'theirs') expected.releaseValues(versions.mine, versions.theirs);
    if (versions[choice] && !(versions.mine && versions.theirs)) expected.deletedIds.delete(conflict.id);
    await services.sync.resolveConflict(conflict, choice);
  }
}

async function runOperation(expected: ExpectedLedger, remote: FakeRemote, device: TestDevice, operation: Operation) {
  const { type, recordIndex, field, choice, pushFault } = operation;
  if (type === 'add') return addTransaction(expected, device);
  if (type === 'resolve') return resolveConflicts(expected, device, choice);
  if (type === 'sync') {
    if (!pushFault) return syncDevices(device);
    remote.injectFault('push', pushFault);
    await device.services.sync.syncNow();
    return remote.clearFaults();
  }

  const records = expected.ids.flatMap((id) => findTransaction(device, id) ?? []);
  const record = records[recordIndex % records.length];
  if (!record || device.services.ledger.listConflictIds().includes(record.id)) return;
  if (type === 'edit') await editRecord(device, 'transaction', record.id, { [field]: expected.createValue(field) });
  if (type === 'delete') {
    await removeRecord(device, 'transaction', record.id);
    expected.deletedIds.add(record.id);
  }
  expected.releaseValues(record, findTransaction(device, record.id));
}

it.each(SEEDS)('converges three devices with nothing lost or doubled, seed %d', async (seed) => {
  const { remote, first, second } = await createHousehold();
  const expected = new ExpectedLedger();
  await addTransaction(expected, first);
  await addTransaction(expected, first);
  await syncDevices(first, second);
  const devices = [first, second, await createConnectedDevice(remote, { authorName: 'Cy' })];
  const operations = fc.sample(operationArbitrary, { seed, numRuns: 30, unbiased: true });

  for (const operation of operations) await runOperation(expected, remote, devices[operation.deviceIndex]!, operation);
  for (const [index, device] of devices.entries()) {
    await syncDevices(device);
    await resolveConflicts(expected, device, operations[index]!.choice);
    await syncDevices(device);
  }
  await syncDevices(first, second);

  const records = expected.ids.flatMap((id) => findTransaction(first, id) ?? []);
  const values = records.flatMap((record) => FIELDS.map((field) => record[field]));
  expectConvergence(remote, ...devices);
  expect(devices.map((device) => getStatus(device).state)).toEqual(['synced', 'synced', 'synced']);
  expect(remote.listFiles('transactions')).toHaveLength(records.length);
  expect(values).toEqual(expect.arrayContaining([...expected.values]));
  expect(records.filter(({ id }) => expected.deletedIds.has(id))).toEqual([]);
  await Promise.all([remote.stopHost(), ...devices.map(({ adapters }) => adapters.databaseDriver.closeDatabase())]);
});
