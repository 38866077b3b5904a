import { AppError } from '../../domain/errors';
import type { ProgressListener } from '../../domain/scheduling';
import type { SyncQuestion } from '../../domain/sync/status';
import { isSyncError } from '../../domain/sync/syncErrors';
import { listBranches } from '../git/remote/discovery';
import type { Endpoint } from '../git/remote/endpoint';
import { fetchCommit } from './fetchCommit';
import { pushCommits } from './pushCommits';
import { type Decision, rebaseOntoRemote } from './rebase/rebaseOntoRemote';
import { assertSupportedFormat } from './remoteLedger';
import type { SyncContext } from './syncContext';

const MAX_PUSH_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 100;

export interface SyncRequest {
  endpoint: Endpoint;
  branch: string;
  /** Rejects unless the repository is private. */
  assertPrivate(): Promise<void>;
  decision?: Decision;
  onPushProgress?: ProgressListener;
}

/** Exponential backoff with jitter, so that two devices that collided do not retry together. */
function waitBeforeRetry(attemptCount: number): Promise<void> {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1) * (0.5 + Math.random());
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

async function attemptSync(
  context: SyncContext,
  { endpoint, branch, assertPrivate, decision, onPushProgress }: SyncRequest,
  remoteId: string | undefined,
): Promise<SyncQuestion | undefined> {
  const { history, store } = context;
  if (remoteId) await fetchCommit(context, endpoint, remoteId);

  const question = await rebaseOntoRemote(context, remoteId, { decision });
  if (question) return question;

  const pending = await history.readPendingHistory(store.getState().headId);
  if (pending.commits.length === 0) return undefined;
  await assertSupportedFormat(store, remoteId);
  await assertPrivate();
  await pushCommits(store, endpoint, branch, pending, onPushProgress);
  return undefined;
}

/** Fetches, rebases and pushes, again if another device pushed first. Resolves to a question if one paused it. */
export async function syncWithRemote(context: SyncContext, request: SyncRequest): Promise<SyncQuestion | undefined> {
  const readRemoteId = async (): Promise<string | undefined> =>
    (await listBranches(request.endpoint)).commitIdsByBranch.get(request.branch);

  let remoteId = await readRemoteId();
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptSync(context, request, remoteId);
    } catch (error) {
      if (!isSyncError(error, 'pushRefused')) throw error;
      await waitBeforeRetry(attemptCount);
      const previousId = remoteId;
      remoteId = await readRemoteId();
      // Hosts word a race in many ways. If the branch did not move, the refusal had another cause.
      if (remoteId === previousId) throw error;
      if (attemptCount === MAX_PUSH_ATTEMPT_COUNT) throw new AppError('sync.pushRace', error.details);
    }
  }
}
