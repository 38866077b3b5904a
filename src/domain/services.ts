import type { AccountQueries } from './accounts/queries';
import type { ActivityServices } from './activity/services';
import type { BackupServices } from './backup/services';
import type { ReminderServices } from './bills/services';
import type { BudgetServices } from './budgets/services';
import type { CaptureServices } from './capture/services';
import type { DraftStore } from './drafts/draft';
import type { Ledger } from './ledger/ledger';
import type { Observable } from './observable';
import type { PlanServices } from './plan/services';
import type { PlatformAdapters } from './platform/adapters';
import type { PersistedState, Preferences } from './preferences/preferences';
import type { RateServices } from './rates/services';
import type { ReportServices } from './reports/services';
import type { StatementServices } from './statements/services';
import type { SyncServices } from './sync/services';
import type { TransactionQueries } from './transactions/queries';

/** What every feature builds on. */
export interface BaseServices extends PlatformAdapters {
  accounts: AccountQueries;
  drafts: DraftStore;
  ledger: Ledger;
  preferences: PersistedState<Preferences>;
  /** The local date. It changes at midnight and on foreground. */
  today: Observable<{ date: string }> & { refreshDate(): void };
  transactions: TransactionQueries;
}

/** Everything that one device offers to use cases and screens. */
export type Services = BaseServices &
  ActivityServices &
  BackupServices &
  BudgetServices &
  CaptureServices &
  PlanServices &
  RateServices &
  ReminderServices &
  ReportServices &
  StatementServices &
  SyncServices;
