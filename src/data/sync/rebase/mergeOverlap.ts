import type { ConversionContext } from '../../../domain/rates/convertTransaction';
import { getRecordPath } from '../../../domain/records/paths';
import type { LedgerRecord } from '../../../domain/records/schemas';
import { hasSameUserFields, isSameValue } from '../../../domain/records/userFields';
import { mergeRecord, type MergeVersions } from '../../../domain/sync/mergeRecord';
import type { TreeEdit } from '../../git/treeStore';
import type { Repository } from '../../ledger/repository';
import { encodeRecord } from '../../ledger/stageChangeSet';
import type { Overlap } from './listOverlaps';
import type { RecordFileReader, RecordLocation } from './recordFileReader';

export interface OverlapContext {
  conversion: ConversionContext;
  reader: RecordFileReader;
  repository: Repository;
  treeIds: MergeVersions<string>;
}

export interface MergedRecord extends RecordLocation {
  versions: MergeVersions;
  /** The version in the merged tree. */
  record: LedgerRecord | undefined;
  /** What turns the remote's version into `record`. */
  edits: TreeEdit[];
  isConflict: boolean;
}

export async function mergeOverlap(context: OverlapContext, overlap: Overlap): Promise<MergedRecord> {
  const { conversion, reader, repository, treeIds } = context;
  const { kind, id, paths, isStillInUse } = overlap;
  const baseFile = await reader.findRecordFile(treeIds.base, overlap);
  const localFile = await reader.findRecordFile(treeIds.local, overlap);
  const remoteFile = await reader.findRecordFile(treeIds.remote, overlap);
  const versions = { base: baseFile?.record, local: localFile?.record, remote: remoteFile?.record };

  function keepRemoteVersion({ isConflict }: { isConflict: boolean }): MergedRecord {
    return { kind, id, paths, versions, record: versions.remote, edits: [], isConflict };
  }

  /** Returns whether the remote has something other than this record at `path`, such as an invalid file. */
  async function isOccupied(path: string): Promise<boolean> {
    return path !== remoteFile?.path && (await repository.trees.findEntry(treeIds.remote, path)) !== undefined;
  }

  if (overlap.isUnusedDefault) return keepRemoteVersion({ isConflict: false });
  // A file that became invalid is not a deletion and is not overwritten. A local edit waits as a conflict.
  if (!remoteFile && (await Promise.all(paths.map(isOccupied))).includes(true)) {
    return keepRemoteVersion({ isConflict: !hasSameUserFields(kind, versions.base, versions.local) });
  }

  const { record, isConflict } = mergeRecord(kind, versions, { conversion, isStillInUse, isUnion: !treeIds.base });
  if (isConflict) return { ...keepRemoteVersion({ isConflict }), versions: { ...versions, local: record } };
  if (isSameValue(record, versions.remote)) return keepRemoteVersion({ isConflict: false });

  const edits: TreeEdit[] = remoteFile ? [{ path: remoteFile.path, blobId: undefined }] : [];
  if (record) {
    const path = getRecordPath(kind, record);
    if (await isOccupied(path)) return keepRemoteVersion({ isConflict: true });
    edits.push({ path, blobId: await repository.objects.stageObject('blob', encodeRecord(kind, record)) });
  }
  return { kind, id, paths, versions, record, edits, isConflict: false };
}
