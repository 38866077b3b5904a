import type { Budget, LedgerRecord, RecordKind, Transaction } from '../records/schemas';

/**
 * A transaction or a budget that names no home currency is read in the ledger's. Returns `record` with `homeCurrency`
 * written out, so that it is reconverted in a ledger with another one, or `record` itself if nothing is missing.
 */
export function addHomeCurrency(kind: RecordKind, record: LedgerRecord, homeCurrency: string): LedgerRecord {
  if (kind === 'transaction' && !('homeCurrency' in record)) return { ...(record as Transaction), homeCurrency };
  if (kind === 'budget' && !('currency' in record)) return { ...(record as Budget), currency: homeCurrency };
  return record;
}
