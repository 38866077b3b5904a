import { getRecordKey, listReferencedKeys } from '../records/references';
import { buildCashAccount } from '../ledger/initializeLedger';
import type { Account, LedgerRecord, RecordKind } from '../records/schemas';
import { hasSameUserFields, isSameValue } from '../records/userFields';
import { findDefaultVersion, isArchived } from './mergeRecord';

const MAX_UNCONFIRMED_DELETION_COUNT = 20;
const MAX_UNCONFIRMED_DELETION_SHARE = 0.2;

/** What one side did to one record since the base, at whichever paths. */
export interface RecordDiff {
  kind: RecordKind;
  id: string;
  paths: string[];
  before: LedgerRecord | undefined;
  after: LedgerRecord | undefined;
  /** One of `paths` holds an unreadable file, so an undefined `after` is not a deletion. */
  hasInvalidFile: boolean;
}

export function isDeletion({ before, after, hasInvalidFile }: RecordDiff): boolean {
  return before !== undefined && after === undefined && !hasInvalidFile;
}

export function isMassDeletion(deletedCount: number, recordCount: number): boolean {
  return deletedCount > MAX_UNCONFIRMED_DELETION_COUNT && deletedCount > recordCount * MAX_UNCONFIRMED_DELETION_SHARE;
}

/** Returns the keys of the accounts and categories named by the records that a person added or edited. */
function collectUsedKeys(diffs: readonly RecordDiff[]): Set<string> {
  return new Set(
    diffs.flatMap(({ kind, before, after }) =>
      after && !(before && hasSameUserFields(kind, before, after)) ? listReferencedKeys(kind, after) : [],
    ),
  );
}

/** Returns whether `diff` deletes or archives an account or a category. */
export function isRemoval(diff: RecordDiff): boolean {
  const { kind, before, after } = diff;
  if (kind !== 'account' && kind !== 'category') return false;
  return before && after ? isArchived(after) && !isArchived(before) : isDeletion(diff);
}

/** Lists the accounts and categories that `diffs` deleted or archived while `otherSideDiffs` used them. */
export function listRemovalsInUse(diffs: readonly RecordDiff[], otherSideDiffs: readonly RecordDiff[]): RecordDiff[] {
  const removals = diffs.filter(isRemoval);
  const usedKeys = collectUsedKeys(removals.length > 0 ? otherSideDiffs : []);
  return removals.filter((diff) => usedKeys.has(getRecordKey(diff)));
}

function isUnchangedDefault({ kind, id, after }: RecordDiff): boolean {
  if (!after) return false;
  const defaultVersion =
    kind === 'account' ? buildCashAccount(id, (after as Account).currency) : findDefaultVersion(kind, after);
  return isSameValue(after, defaultVersion);
}

/** Lists the default categories and the Cash account that nobody changed and that no record of `diffs` names. */
export function listUnusedDefaults(diffs: readonly RecordDiff[]): RecordDiff[] {
  const usedKeys = collectUsedKeys(diffs);
  return diffs.filter((diff) => isUnchangedDefault(diff) && !usedKeys.has(getRecordKey(diff)));
}
