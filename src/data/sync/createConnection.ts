import { AppError } from '../../domain/errors';
import type { PersistedState, Preferences } from '../../domain/preferences/preferences';
import { getRecordKind } from '../../domain/records/paths';
import { type ProgressListener, runInBackground } from '../../domain/scheduling';
import {
  type ConnectionPreview,
  type ConnectionProgress,
  type ConnectionSettings,
  parseToken,
  parseUsername,
} from '../../domain/sync/connection';
import type { InspectOptions, Sync } from '../../domain/sync/services';
import { toSyncError } from '../../domain/sync/syncErrors';
import { assertPrivateRepository, assertWriteAccess, listBranches } from '../git/remote/discovery';
import type { TreeEdit } from '../git/treeStore';
import { diffCommits } from '../ledger/repository';
import { listOpenConflicts } from './conflicts/listConflicts';
import { deleteResolvedConflicts } from './conflicts/storeConflicts';
import { fetchCommit } from './fetchCommit';
import { rebaseOntoRemote } from './rebase/rebaseOntoRemote';
import { stageEditCommits, toTreeEdit } from './rebase/stageCommits';
import { buildPreview } from './remoteLedger';
import { buildEndpoint } from './remoteSettings';
import { readHeadId, type SyncContext } from './syncContext';
import { archiveHistory, BASE_REF, updateRef } from './syncRefs';
import { assertOnline, type RunnerDependencies, type SyncRunner } from './syncRunner';

type Connection = Pick<Sync, 'completeConnection' | 'disconnectRemote' | 'inspectRemote' | 'replaceToken'>;

interface ConnectionDependencies extends RunnerDependencies {
  preferences: PersistedState<Preferences>;
  runner: SyncRunner;
}

interface Inspection extends ConnectionSettings {
  remoteId: string | undefined;
}

/** Reports that `phase` has begun, and returns the listener for its progress. */
function startPhase(phase: ConnectionProgress['phase'], { onProgress, signal }: InspectOptions): ProgressListener {
  onProgress?.({ phase });
  return ({ completedCount, totalCount }) => {
    if (signal?.aborted) throw new AppError('sync.cancelled');
    onProgress?.({ phase, share: completedCount / totalCount });
  };
}

/**
 * Replaces a history that came from another remote with a snapshot of the files on this device. That history may lack
 * its oldest commits and its receipts, so no other remote would accept it.
 */
function restartHistory({ getAuthor, store }: SyncContext): Promise<void> {
  return store.runExclusively(async ({ headId, moveHead }) => {
    const edits: TreeEdit[] = [];
    for (const change of await diffCommits(store, undefined, headId)) {
      if (!change.after?.isSafe) continue;
      if (getRecordKind(change.path) || (await store.objects.hasObject(change.after.blobId)))
        edits.push(toTreeEdit(change));
    }
    const details = { author: getAuthor(), message: 'Add the ledger' };
    const snapshotId = await stageEditCommits(store, undefined, edits, details);
    if (headId) await archiveHistory(store.fileSystem, headId);
    if (snapshotId) await moveHead(snapshotId);
    await updateRef(store, BASE_REF, undefined);
  });
}

export function createConnection(dependencies: ConnectionDependencies): Connection {
  const { context, network, preferences, runner, settings, status } = dependencies;
  const { history, store } = context;
  /** Kept out of the preview, so that the token reaches no screen state. */
  const inspections = new WeakMap<ConnectionPreview, Inspection>();

  async function inspectRemote(input: ConnectionSettings, options: InspectOptions = {}): Promise<ConnectionPreview> {
    const { url, branch, username, token } = input;
    assertOnline(network);
    const endpoint = buildEndpoint(input, token, options.signal);
    startPhase('checkingAccess', options);
    await assertPrivateRepository(endpoint);
    const branches = await listBranches(endpoint);
    await assertWriteAccess(endpoint);

    const remoteId = branches.commitIdsByBranch.get(branch);
    if (remoteId) await fetchCommit(context, endpoint, remoteId, startPhase('downloading', options));
    const preview = await buildPreview(context, { url, branch, username }, branches);
    inspections.set(preview, { ...input, remoteId });
    return preview;
  }

  async function applyInspection(inspection: Inspection, onProgress: ProgressListener): Promise<void> {
    const { authorName, remoteId, token } = inspection;
    await preferences.updateState({ authorName });
    status.updateStatus({ isSyncing: true, error: undefined, question: undefined });
    try {
      if ((await history.findMergeBase(await readHeadId(store), remoteId)).isRewritten) await restartHistory(context);
      // Stored first, so that after a crash in the rebase the next sync completes it.
      await settings.storeRemote(inspection, token);
      await rebaseOntoRemote(context, remoteId, { onProgress });
      await status.refreshCounts();
    } catch (error) {
      status.updateStatus({ isSyncing: false, error: toSyncError(error) });
      throw error;
    }
  }

  return {
    inspectRemote: (input, options) => runner.runExclusively(() => inspectRemote(input, options)),
    async completeConnection(preview, onProgress) {
      const inspection = inspections.get(preview);
      if (!inspection) throw new Error('preview must be an object that inspectRemote returned');
      await runner.runExclusively(() => applyInspection(inspection, startPhase('applying', { onProgress })));
      startPhase('uploading', { onProgress });
      // The first push proves the connection. Further batches, such as years of receipts, show as pending.
      await new Promise<void>((resolve) => {
        const onPushProgress: ProgressListener = ({ completedCount, totalCount }) => {
          if (completedCount < totalCount) resolve();
        };
        runInBackground(runner.runSync({ onPushProgress }).then(store.objects.releasePackCache).then(resolve));
      });
    },
    async replaceToken(tokenText, usernameText) {
      const token = parseToken(tokenText);
      const remote = { ...settings.getRemote() };
      if (usernameText !== undefined) remote.username = parseUsername(usernameText);
      await runner.runExclusively(async () => {
        assertOnline(network);
        await listBranches(buildEndpoint(remote, token));
        await assertWriteAccess(buildEndpoint(remote, token));
        await settings.storeRemote(remote, token);
      });
      await runner.requestSync();
    },
    // The sync refs stay, so that connecting to the same history again is an ordinary sync and not a union.
    disconnectRemote: () =>
      runner.runExclusively(async () => {
        await store.runExclusively(() => deleteResolvedConflicts(store));
        if (listOpenConflicts(store).length > 0) throw new AppError('sync.conflictsOpen');
        await settings.deleteRemote();
        status.updateStatus({ error: undefined, question: undefined });
        await status.refreshCounts();
      }),
  };
}
