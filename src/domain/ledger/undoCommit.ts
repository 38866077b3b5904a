import type { Transaction } from '../records/schemas';
import { hasSameUserFields } from '../records/userFields';
import { createYielder, type ProgressListener } from '../scheduling';
import type { Services } from '../services';
import type { FileChange, LedgerCommit, RecordChange, RecordVersions } from './ledger';

function listReceiptPaths({ kind, before, after }: RecordVersions): (string | undefined)[] {
  return kind === 'transaction'
    ? [before, after].map((version) => (version as Transaction | undefined)?.receiptPath)
    : [];
}

/** Reverts `commit` in a new commit. Records that someone changed since are left alone, with their receipts. */
export async function undoCommit(
  { ledger }: Pick<Services, 'ledger'>,
  commit: LedgerCommit,
  onProgress?: ProgressListener,
): Promise<{ skippedCount: number }> {
  const skippedRecords: RecordVersions[] = [];
  await ledger.commitChanges(async () => {
    const yieldIfDue = createYielder();
    const records: RecordChange[] = [];
    for (const versions of commit.records) {
      const { kind, id, before, after } = versions;
      if (hasSameUserFields(kind, ledger.findRecord(kind, id), after)) records.push({ kind, id, record: before });
      else skippedRecords.push(versions);
      await yieldIfDue();
    }

    const skippedPaths = new Set(skippedRecords.flatMap(listReceiptPaths));
    const files: FileChange[] = [];
    for (const { path, blobId, previousBlobId } of commit.files) {
      if (skippedPaths.has(path) || (await ledger.findBlobId(path)) !== blobId) continue;
      files.push({ path, content: previousBlobId === undefined ? undefined : { blobId: previousBlobId } });
    }
    return { message: `Undo: ${commit.message}`, records, files };
  }, onProgress);
  return { skippedCount: skippedRecords.length };
}
