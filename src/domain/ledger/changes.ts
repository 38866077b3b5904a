import { AppError } from '../errors';
import { getRecordId } from '../records/paths';
import type { RecordByKind, RecordKind } from '../records/schemas';
import type { ChangeSet, Ledger, RecordChange } from './ledger';

export const NO_CHANGES: ChangeSet = { message: '', records: [] };

export function putRecord<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind]): RecordChange {
  return { kind, id: getRecordId(kind, record), record };
}

export function deleteRecord(kind: RecordKind, id: string): RecordChange {
  return { kind, id, record: undefined };
}

/** @throws AppError `ledger.recordMissing`, as when another device deleted the record meanwhile. */
export function getRecord<Kind extends RecordKind>(ledger: Ledger, kind: Kind, id: string): RecordByKind[Kind] {
  const record = ledger.findRecord(kind, id);
  if (!record) throw new AppError('ledger.recordMissing', { kind, id });
  return record;
}
