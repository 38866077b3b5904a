import type { Ledger } from './ledger/ledger';
import type { Observable } from './observable';
import type { PlatformAdapters } from './platform/adapters';
import type { PersistedState, Preferences } from './preferences/preferences';

/** Everything that one device offers to use cases and screens. */
export interface Services extends PlatformAdapters {
  ledger: Ledger;
  preferences: PersistedState<Preferences>;
  /** The local date. It changes at midnight and on foreground. */
  today: Observable<{ date: string }>;
}
