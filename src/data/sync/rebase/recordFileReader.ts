import { getRecordKey } from '../../../domain/records/references';
import { getRecordId, getRecordKind, getRecordPath } from '../../../domain/records/paths';
import type { LedgerRecord, RecordKind } from '../../../domain/records/schemas';
import { createYielder } from '../../../domain/scheduling';
import type { RecordDiff } from '../../../domain/sync/recordDiffs';
import type { FileVersion, PathChange } from '../../git/diffTrees';
import { isFileMode } from '../../git/treeFormat';
import { parseRecordBlob } from '../../ledger/projectCommit';
import type { Repository } from '../../ledger/repository';

export interface RecordFile {
  path: string;
  blobId: string;
  record: LedgerRecord;
}

export type RecordLocation = Pick<RecordDiff, 'id' | 'kind' | 'paths'>;

/** Reads records from any commit, parsing each blob once. */
export interface RecordFileReader {
  /** Groups `changes` by the id inside each file, so that a moved file is one changed record. */
  diffRecords(changes: readonly PathChange[]): Promise<RecordDiff[]>;
  /** Finds the valid file of the record among its `paths`. Of duplicates, the one at the record's own path counts. */
  findRecordFile(treeId: string | undefined, location: RecordLocation): Promise<RecordFile | undefined>;
}

/** Returns the id of the record that the app would write at `path`. */
export function getIdFromPath(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1, -'.json'.length);
}

export function createRecordFileReader({ objects, trees }: Repository): RecordFileReader {
  const recordsByBlob = new Map<string, LedgerRecord | undefined>();

  async function parseVersion(kind: RecordKind, version: FileVersion | undefined): Promise<LedgerRecord | undefined> {
    if (!version?.isSafe) return undefined;
    const cacheKey = `${kind}/${version.blobId}`;
    if (!recordsByBlob.has(cacheKey)) {
      recordsByBlob.set(cacheKey, parseRecordBlob(kind, (await objects.readObject(version.blobId)).content).record);
    }
    return recordsByBlob.get(cacheKey);
  }

  async function diffRecords(changes: readonly PathChange[]): Promise<RecordDiff[]> {
    const diffs = new Map<string, RecordDiff>();
    const yieldIfDue = createYielder();

    function updateDiff(kind: RecordKind, id: string, path: string, fields: Partial<RecordDiff>): void {
      const key = getRecordKey({ kind, id });
      const diff = diffs.get(key) ?? {
        kind,
        id,
        paths: [],
        before: undefined,
        after: undefined,
        hasInvalidFile: false,
      };
      diffs.set(key, { ...diff, ...fields, paths: [...new Set([...diff.paths, path])] });
    }

    for (const change of changes) {
      const { path } = change;
      const kind = getRecordKind(path);
      if (!kind) continue;
      const before = await parseVersion(kind, change.before);
      const after = await parseVersion(kind, change.after);
      const previousId = before ? getRecordId(kind, before) : getIdFromPath(path);
      if (before) updateDiff(kind, previousId, path, { before });
      if (after) updateDiff(kind, getRecordId(kind, after), path, { after });
      else if (change.after) updateDiff(kind, previousId, path, { hasInvalidFile: true });
      await yieldIfDue();
    }
    return [...diffs.values()];
  }

  async function findRecordFile(
    treeId: string | undefined,
    { kind, id, paths }: RecordLocation,
  ): Promise<RecordFile | undefined> {
    const files: RecordFile[] = [];
    for (const path of paths) {
      const entry = await trees.findEntry(treeId, path);
      const record = entry && (await parseVersion(kind, { blobId: entry.id, isSafe: isFileMode(entry.mode) }));
      if (record && getRecordId(kind, record) === id) files.push({ path, blobId: entry.id, record });
    }
    return files.find(({ path, record }) => path === getRecordPath(kind, record)) ?? files[0];
  }

  return { diffRecords, findRecordFile };
}
