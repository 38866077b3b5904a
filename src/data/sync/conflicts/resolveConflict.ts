import { getReceiptPath } from '../../../domain/records/paths';
import { planVersionChange } from '../../../domain/bills/planBillChanges';
import { findReceiptPath } from '../../../domain/records/references';
import { AppError } from '../../../domain/errors';
import type { FileChange } from '../../../domain/ledger/ledger';
import type { LedgerRecord } from '../../../domain/records/schemas';
import { hasSameUserFields } from '../../../domain/records/userFields';
import type { Conflict, ConflictChoice } from '../../../domain/sync/conflicts';
import { stageChangeSet } from '../../ledger/stageChangeSet';
import type { SyncContext } from '../syncContext';
import { describeConflict, listOpenConflicts, type StoredConflict } from './listConflicts';
import { deleteConflict } from './storeConflicts';

/** Gives `record` its receipt back, and deletes one that the app stored and that only the replaced version named. */
async function listReceiptChanges(
  { ledger }: SyncContext,
  { kind, recordId, versions, localReceiptBlobId }: StoredConflict,
  record: LedgerRecord | undefined,
  choice: ConflictChoice,
): Promise<FileChange[]> {
  if (choice === 'theirs') return [];
  const ownPath = getReceiptPath(recordId);
  const path = findReceiptPath(kind, record);
  const isDropped = path !== ownPath && findReceiptPath(kind, versions.remote) === ownPath;
  const changes: FileChange[] = isDropped ? [{ path: ownPath, content: undefined }] : [];
  const replacesImage = choice === 'mine' && path === ownPath;
  if (path && localReceiptBlobId && (replacesImage || !(await ledger.findBlobId(path)))) {
    changes.push({ path, content: { blobId: localReceiptBlobId } });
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
  choice: ConflictChoice,
): Promise<string | undefined> {
  const { kind, id, mine, theirs, combinedRecord, invalidFilePath } = describeConflict(context, conflict);
  if (choice === 'theirs' && (invalidFilePath || context.ledger.isReadOnly())) return undefined;
  if (context.ledger.isReadOnly()) throw new AppError('ledger.readOnly');
  if (invalidFilePath) throw new AppError('ledger.pathOccupied', { path: invalidFilePath });
  if (choice === 'both' && !combinedRecord) throw new AppError('sync.conflictChanged');

  const record = { mine: mine.record, theirs: theirs.record, both: combinedRecord }[choice];
  const changeSet = {
    message: buildCommitMessage(conflict),
    records: planVersionChange(context.ledger, { kind, id, record }),
    files: await listReceiptChanges(context, conflict, record, choice),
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
    const commitId = await stageChoice(context, conflict, choice);
    if (commitId) await moveHead(commitId);
    await deleteConflict(store, conflict);
  });
}
