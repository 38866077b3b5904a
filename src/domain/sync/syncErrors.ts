import { AppError } from '../errors';
import type { SyncErrorReason } from './errorReasons';

const MAX_GIT_MESSAGE_LENGTH = 500;

/** `gitMessage` is what git or the host said. It must not hold a credential. */
export function createSyncError(reason: SyncErrorReason, gitMessage: string): AppError {
  return new AppError(`sync.${reason}`, { gitMessage: gitMessage.trim().slice(0, MAX_GIT_MESSAGE_LENGTH) });
}

/** Returns the raw git error to show beneath the user's text for `error`, if it has one. */
export function findGitMessage(error: unknown): string | undefined {
  const gitMessage = error instanceof AppError ? error.details.gitMessage : undefined;
  return gitMessage ? String(gitMessage) : undefined;
}

export function isSyncError(error: unknown, ...reasons: SyncErrorReason[]): boolean {
  return error instanceof AppError && reasons.some((reason) => error.code === `sync.${reason}`);
}
