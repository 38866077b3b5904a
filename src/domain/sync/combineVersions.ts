import { type ConversionContext, reconvertTransaction } from '../rates/convertTransaction';
import { findRecordProblem } from '../records/recordFiles';
import type { LedgerRecord, RecordKind, Transaction } from '../records/schemas';
import { MONEY_FIELDS, listDifferingFields } from '../records/userFields';
import type { MergeVersions } from './mergeRecord';

/** Fields that are only valid together, so they are taken from one side. */
const FIELD_GROUPS: Record<RecordKind, (readonly string[])[]> = {
  transaction: [MONEY_FIELDS],
  account: [['currency', 'openingBalance', 'openingDate']],
  budget: [['currency', 'monthlyLimit']],
  bill: [
    ['accountId', 'amount', 'currency'],
    ['anchorDate', 'dueDate', 'isPaid', 'repeat'],
  ],
  category: [],
  settings: [],
};

/** Like `listDifferingFields`, with every other field of their groups. */
function listAffectedFields(kind: RecordKind, left: LedgerRecord, right: LedgerRecord): string[] {
  return listDifferingFields(kind, left, right).flatMap(
    (field) => FIELD_GROUPS[kind].find((group) => group.includes(field)) ?? field,
  );
}

/** Returns the record with both sides' changes, or undefined if they changed one field in different ways. */
export function combineVersions(
  kind: RecordKind,
  { base, local, remote }: MergeVersions,
  conversion: ConversionContext,
): LedgerRecord | undefined {
  if (!base || !local || !remote) return undefined;
  const localFields = listAffectedFields(kind, base, local);
  const remoteFields = listAffectedFields(kind, base, remote);
  const differingFields = listDifferingFields(kind, local, remote);
  if (differingFields.some((field) => localFields.includes(field) && remoteFields.includes(field))) return undefined;

  const localValues = Object.fromEntries(localFields.map((field) => [field, Reflect.get(local, field)]));
  const combined = { ...remote, ...localValues };
  if (findRecordProblem(kind, combined)) return undefined;
  if (kind !== 'transaction') return combined;

  // The rate depends on the date and the currency, so it comes from the side that has the combined ones.
  const transaction = combined as Transaction;
  const { date, currency } = local as Transaction;
  const hasLocalRateInputs = date === transaction.date && currency === transaction.currency;
  const hasRemoteRateInputs = !differingFields.includes('date') && !differingFields.includes('currency');
  const original = hasLocalRateInputs && !hasRemoteRateInputs ? local : remote;
  return reconvertTransaction(transaction, original as Transaction, conversion);
}
