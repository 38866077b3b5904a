import { buildDefaultCategories } from '../categories/defaultCategories';
import { Decimal } from '../money/amounts';
import { type ConversionContext, reconvertTransaction } from '../rates/convertTransaction';
import { getRecordId } from '../records/paths';
import type { Bill, LedgerRecord, LedgerSettings, RecordKind, Transaction } from '../records/schemas';
import { hasSameUserFields, isSameValue } from '../records/userFields';

/** An undefined version is a record that does not exist. */
export interface MergeVersions<Version = LedgerRecord> {
  base: Version | undefined;
  local: Version | undefined;
  remote: Version | undefined;
}

export interface MergeOptions {
  conversion: ConversionContext;
  /** The two sides have no commit in common, so no record has a base. */
  isUnion?: boolean;
  /** The record is an account or a category that one side deleted or archived while the other side used it. */
  isStillInUse?: boolean;
}

/** In a conflict the ledger takes the remote's version, and `record` is the local one, to offer to the user. */
export interface MergeResult {
  record: LedgerRecord | undefined;
  isConflict: boolean;
}

function acceptVersion(record: LedgerRecord | undefined): MergeResult {
  return { record, isConflict: false };
}

/** Every ledger starts with the same default categories, so the default is their base in any two ledgers. */
export function findDefaultVersion(kind: RecordKind, record: LedgerRecord | undefined): LedgerRecord | undefined {
  if (kind !== 'category' || !record) return undefined;
  return buildDefaultCategories().find(({ id }) => id === getRecordId(kind, record));
}

function isDuplicateEntry({ base, local, remote }: MergeVersions<Transaction>, isUnion = false): boolean {
  if (base || !local || !remote) return false;
  // In a union an equal `createdAt` is one entry that a side has edited, not two entries.
  if (isUnion && local.createdAt === remote.createdAt && local.createdBy === remote.createdBy) return false;
  // A transfer also stands for a row of its other account, which the remote's version would drop.
  if (local.transfer && !isSameValue(local.transfer, remote.transfer)) return false;
  return (
    [local, remote].every(({ bill, source }) => bill !== undefined || source === 'import') &&
    new Decimal(local.amount).equals(remote.amount) &&
    local.currency === remote.currency &&
    local.accountId === remote.accountId
  );
}

function isOnlyAdvanced(base: Bill, bill: Bill): boolean {
  const advancedBase = { ...base, anchorDate: base.anchorDate ?? base.dueDate, dueDate: bill.dueDate };
  return bill.dueDate > base.dueDate && isSameValue(advancedBase, bill);
}

function findLaterAdvance({ base, local, remote }: MergeVersions<Bill>): Bill | undefined {
  if (!base || !local || !remote || !isOnlyAdvanced(base, local) || !isOnlyAdvanced(base, remote)) return undefined;
  return local.dueDate > remote.dueDate ? local : remote;
}

/** A joining device adopts the home currency. Any other setting of its own that differs is a conflict. */
function joinSettings(local: LedgerSettings, remote: LedgerSettings): MergeResult {
  const adoptedFields = { formatVersion: remote.formatVersion, homeCurrency: remote.homeCurrency };
  const record = { ...remote, ...local, ...adoptedFields };
  return { record, isConflict: !isSameValue(record, remote) };
}

function selectVersion(kind: RecordKind, versions: MergeVersions, options: MergeOptions): MergeResult {
  const { local, remote } = versions;
  const base = versions.base ?? (local && findDefaultVersion(kind, remote));
  if (options.isStillInUse && !(local && remote)) return acceptVersion(local ?? remote ?? base);
  if (hasSameUserFields(kind, local, base) || hasSameUserFields(kind, local, remote)) return acceptVersion(remote);
  if (hasSameUserFields(kind, remote, base)) return acceptVersion(local);

  if (kind === 'transaction' && isDuplicateEntry(versions as MergeVersions<Transaction>, options.isUnion)) {
    return acceptVersion(remote);
  }
  if (kind === 'settings' && options.isUnion) return joinSettings(local as LedgerSettings, remote as LedgerSettings);
  const advancedBill = kind === 'bill' ? findLaterAdvance(versions as MergeVersions<Bill>) : undefined;
  return advancedBill ? acceptVersion(advancedBill) : { record: local, isConflict: true };
}

/** 0 for a pending conversion, 1 for a provisional one and 2 for a final one. */
function rankConversion(transaction: Transaction, { homeCurrency }: ConversionContext): number {
  if (transaction.homeAmount === null || (transaction.homeCurrency ?? homeCurrency) !== homeCurrency) return 0;
  return transaction.isRateProvisional ? 1 : 2;
}

/** Gives `selected` the rate that the other side filled in meanwhile, if that improves its conversion. */
function mergeConversion(selected: Transaction, other: Transaction, context: ConversionContext): Transaction {
  const reconverted = reconvertTransaction(selected, other, context);
  return rankConversion(reconverted, context) > rankConversion(selected, context) ? reconverted : selected;
}

export function isArchived(record: LedgerRecord): boolean {
  return 'archived' in record && record.archived === true;
}

/** Decides a record that both sides changed. Only the user's fields are compared, and no timestamp is ordered. */
export function mergeRecord(kind: RecordKind, versions: MergeVersions, options: MergeOptions): MergeResult {
  const result = selectVersion(kind, versions, options);
  const { record } = result;
  if (result.isConflict || !record) return result;
  if (options.isStillInUse && isArchived(record)) return acceptVersion({ ...record, archived: false });

  const other = record === versions.local ? versions.remote : versions.local;
  if (kind !== 'transaction' || !other) return result;
  return acceptVersion(mergeConversion(record as Transaction, other as Transaction, options.conversion));
}
