import type { LedgerRecord, Transaction } from '../records/schemas';
import { hasSameUserFields, isSameValue } from '../records/userFields';
import { findDefaultVersion } from '../sync/mergeRecord';
import type { BackupRecord } from './readBackup';

/** `kept`: the ledger has another version, which stays. */
export type MergeOutcome = 'added' | 'updated' | 'identical' | 'kept';

/**
 * Only a transaction records when it was edited. Any other record of the ledger may be the newer one, so it yields
 * only if nobody has worked on it: a default category, or the settings of a ledger with no amounts.
 */
export function getMergeOutcome(
  { kind, record }: BackupRecord,
  current: LedgerRecord | undefined,
  isLedgerEmpty: boolean,
): MergeOutcome {
  if (!current) return 'added';
  if (hasSameUserFields(kind, current, record)) return 'identical';
  if (kind === 'settings') return isLedgerEmpty ? 'updated' : 'kept';
  if (kind !== 'transaction') return isSameValue(current, findDefaultVersion(kind, current)) ? 'updated' : 'kept';
  const isNewer = Date.parse((record as Transaction).updatedAt) > Date.parse((current as Transaction).updatedAt);
  return isNewer ? 'updated' : 'kept';
}
