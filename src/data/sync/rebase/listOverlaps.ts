import { getRecordKey } from '../../../domain/records/references';
import { validate as isUuid } from 'uuid';

import { groupItems } from '../../../domain/collections';
import { getRecordKind } from '../../../domain/records/paths';
import { isRemoval, listRemovalsInUse, listUnusedDefaults, type RecordDiff } from '../../../domain/sync/recordDiffs';
import type { PathChange } from '../../git/diffTrees';
import { getIdFromPath, type RecordFileReader, type RecordLocation } from './recordFileReader';

/** A record for which neither side's change can simply be taken. */
export interface Overlap extends RecordLocation {
  /** One side deleted or archived it while the other side used it. */
  isStillInUse: boolean;
  /** A default record of a joining ledger, which gives way to the remote's own accounts or categories. */
  isUnusedDefault: boolean;
}

/** A file that both sides wrote with the same bytes needs no merge, so it is not even read. */
function omitIdenticalWrites(changes: readonly PathChange[], otherChanges: readonly PathChange[]): PathChange[] {
  const otherBlobIds = new Map(otherChanges.map(({ path, after }) => [path, after?.blobId]));
  return changes.filter(({ path, after }) => !after || after.blobId !== otherBlobIds.get(path));
}

/** A new file named by a UUID that this device did not touch matters only if it may use something removed here. */
function omitUnrelatedAdditions(remoteChanges: PathChange[], localDiffs: readonly RecordDiff[]): PathChange[] {
  if (localDiffs.some(isRemoval)) return remoteChanges;
  const localIds = new Set(localDiffs.flatMap(({ id, paths }) => [id, ...paths.map(getIdFromPath)]));
  return remoteChanges.filter(({ path, before }) => {
    const id = getIdFromPath(path);
    return before !== undefined || !isUuid(id) || localIds.has(id);
  });
}

export async function listOverlaps(
  reader: RecordFileReader,
  localChanges: readonly PathChange[],
  remoteChanges: readonly PathChange[],
  isUnion: boolean,
): Promise<Overlap[]> {
  const distinctRemoteChanges = omitIdenticalWrites(remoteChanges, localChanges);
  const localDiffs = await reader.diffRecords(omitIdenticalWrites(localChanges, remoteChanges));
  const remoteDiffs = await reader.diffRecords(omitUnrelatedAdditions(distinctRemoteChanges, localDiffs));
  const remoteKeys = new Set(remoteDiffs.map(getRecordKey));
  const remotePaths = new Set(distinctRemoteChanges.map(({ path }) => path));
  const remoteKinds = new Set(remoteChanges.map(({ path }) => getRecordKind(path)));

  const changedOnBothSides = localDiffs.filter(
    (diff) => remoteKeys.has(getRecordKey(diff)) || diff.paths.some((path) => remotePaths.has(path)),
  );
  const stillInUse = [...listRemovalsInUse(localDiffs, remoteDiffs), ...listRemovalsInUse(remoteDiffs, localDiffs)];
  const unusedDefaults = isUnion ? listUnusedDefaults(localDiffs).filter(({ kind }) => remoteKinds.has(kind)) : [];

  const diffsByKey = groupItems([...localDiffs, ...remoteDiffs], getRecordKey);
  const overlaps = new Map<string, Overlap>();
  for (const { kind, id } of [...changedOnBothSides, ...stillInUse, ...unusedDefaults]) {
    const key = getRecordKey({ kind, id });
    const diffs = diffsByKey.get(key) ?? [];
    overlaps.set(key, {
      kind,
      id,
      paths: [...new Set(diffs.flatMap(({ paths }) => paths))],
      isStillInUse: diffs.some((diff) => stillInUse.includes(diff)),
      isUnusedDefault: diffs.some((diff) => unusedDefaults.includes(diff)),
    });
  }
  return [...overlaps.values()];
}
