import type { Ledger } from '../../domain/ledger/ledger';
import type { RateCache } from '../../domain/rates/rateCache';
import type { Signature } from '../git/commits';
import type { LedgerStore } from '../ledger/ledgerStore';
import type { LocalHistory } from './localHistory';

/** What the steps of a sync share. */
export interface SyncContext {
  history: LocalHistory;
  ledger: Ledger;
  rates: RateCache;
  store: LedgerStore;
  /** Returns this device's signature for a commit made now. */
  getAuthor(): Signature;
}

/** Unlike the store's state, this is right even after a projection failed, because taking the lock completes it. */
export function readHeadId(store: LedgerStore): Promise<string | undefined> {
  return store.runExclusively(async ({ headId }) => headId);
}
