import { AppError, getTechnicalMessage } from '../errors';
import type { SyncErrorReason } from './errorReasons';

const MAX_GIT_MESSAGE_LENGTH = 500;
/** How Android, iOS and SQLite word it. */
const STORAGE_FULL_MESSAGE = /ENOSPC|no space left|enough space|out of space|disk is full/i;

/** `gitMessage` is what git or the host said. It must not hold a credential. */
export function createSyncError(reason: SyncErrorReason, gitMessage: string): AppError {
  return new AppError(`sync.${reason}`, { gitMessage: gitMessage.trim().slice(0, MAX_GIT_MESSAGE_LENGTH) });
}

/** Returns the raw git error to show beneath the user's text for `error`, if it has one. */
export function findGitMessage(error: unknown): string | undefined {
  const gitMessage = error instanceof AppError ? error.details.gitMessage : undefined;
  return gitMessage ? String(gitMessage) : undefined;
}

export function isSyncError<Reason extends SyncErrorReason>(
  error: unknown,
  ...reasons: Reason[]
): error is AppError & { code: `sync.${Reason}` } {
  return error instanceof AppError && reasons.some((reason) => error.code === `sync.${reason}`);
}

export function toSyncError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  // The query builder wraps SQLite's error in one whose message lists the query's values.
  const message = getTechnicalMessage((error instanceof Error && error.cause) || error);
  const { code, details } = createSyncError(STORAGE_FULL_MESSAGE.test(message) ? 'storageFull' : 'failed', message);
  return new AppError(code, details, { cause: error });
}
