import type { AccountErrorReason } from './accounts/errorReasons';
import type { BackupErrorReason } from './backup/errorReasons';
import type { BillErrorReason } from './bills/errorReasons';
import type { BudgetErrorReason } from './budgets/errorReasons';
import type { CaptureErrorReason } from './capture/errorReasons';
import type { CategoryErrorReason } from './categories/errorReasons';
import type { LedgerErrorReason } from './ledger/errorReasons';
import type { MoneyErrorReason } from './money/errorReasons';
import type { PlanErrorReason } from './plan/errorReasons';
import type { RateErrorReason } from './rates/errorReasons';
import type { StatementErrorReason } from './statements/errorReasons';
import type { SyncErrorReason } from './sync/errorReasons';
import type { TransactionErrorReason } from './transactions/errorReasons';

/** `<feature>.<reason>`. The user's text for it is the translation `<feature>.errors.<reason>`. */
export type ErrorCode =
  | `accounts.${AccountErrorReason}`
  | `backup.${BackupErrorReason}`
  | `bills.${BillErrorReason}`
  | `budgets.${BudgetErrorReason}`
  | `capture.${CaptureErrorReason}`
  | `categories.${CategoryErrorReason}`
  | `ledger.${LedgerErrorReason}`
  | `money.${MoneyErrorReason}`
  | `plan.${PlanErrorReason}`
  | `rates.${RateErrorReason}`
  | `statements.${StatementErrorReason}`
  | `sync.${SyncErrorReason}`
  | `transactions.${TransactionErrorReason}`;

export type ErrorDetails = Record<string, string | number>;

/** An expected failure. `details` holds the values that the user's text interpolates. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(details)}`, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function getTechnicalMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
