import { AppError } from '../../../domain/errors';
import type { FileChange } from '../../../domain/ledger/ledger';
import type { LedgerRecord } from '../../../domain/records/schemas';
import { hasSameUserFields } from '../../../domain/records/userFields';
import type { Conflict, ConflictChoice } from '../../../domain/sync/conflicts';
import { findReceiptPath } from '../../../domain/sync/recordDiffs';
import { stageChangeSet } from '../../ledger/stageChangeSet';
import type { SyncContext } from '../syncContext';
import { describeConflict, listOpenConflicts, type StoredConflict } from './listConflicts';
import { deleteConflict } from './storeConflicts';

/** Gives `record` its receipt back, and deletes one that only the replaced version named. */
async function listReceiptChanges(
  { ledger }: SyncContext,
  { kind, versions, localReceiptBlobId }: StoredConflict,
  record: LedgerRecord | undefined,
): Promise<FileChange[]> {
  const oldPath = findReceiptPath(kind, versions.remote);
  const newPath = findReceiptPath(kind, record);
  const changes: FileChange[] = oldPath && oldPath !== newPath ? [{ path: oldPath, content: undefined }] : [];
  if (newPath && localReceiptBlobId && !(await ledger.findBlobId(newPath))) {
    changes.push({ path: newPath, content: { blobId: localReceiptBlobId } });
  }
  return changes;
}

function buildCommitMessage({ kind, versions }: StoredConflict): string {
  const { payee, name } = (versions.local ?? versions.remote) as { payee?: string; name?: string };
  return `Resolve a conflict: ${payee || name || kind}`;
}

/** Resolves to the staged commit's id, or to undefined if the head already holds the chosen version. */
async function stageChoice(
  context: SyncContext,
  conflict: StoredConflict,
  choice: 'mine' | 'both',
): Promise<string | undefined> {
  const { kind, id, mine, combinedRecord, invalidFilePath } = describeConflict(context, conflict);
  if (context.ledger.isReadOnly()) throw new AppError('ledger.readOnly');
  if (invalidFilePath) throw new AppError('ledger.pathOccupied', { path: invalidFilePath });
  if (choice === 'both' && !combinedRecord) throw new AppError('sync.conflictChanged');

  const record = choice === 'both' ? combinedRecord : mine.record;
  const changeSet = {
    message: buildCommitMessage(conflict),
    records: [{ kind, id, record }],
    files: await listReceiptChanges(context, conflict, record),
  };
  return (await stageChangeSet(context.store, changeSet, context.getAuthor()))?.commitId;
}

/** Commits the choice before it deletes the conflict, so a crash between the two loses nothing. Idempotent. */
export function resolveConflict(context: SyncContext, shown: Conflict, choice: ConflictChoice): Promise<void> {
  const { store } = context;
  return store.runExclusively(async ({ moveHead }) => {
    const conflict = listOpenConflicts(store).find(
      ({ kind, recordId }) => kind === shown.kind && recordId === shown.id,
    );
    if (!conflict) return;
    if (!hasSameUserFields(conflict.kind, conflict.versions.remote, shown.theirs.record)) {
      throw new AppError('sync.conflictChanged');
    }
    const commitId = choice === 'theirs' ? undefined : await stageChoice(context, conflict, choice);
    if (commitId) await moveHead(commitId);
    await deleteConflict(store, conflict);
  });
}
