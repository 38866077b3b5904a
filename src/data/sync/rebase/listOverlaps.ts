import { groupItems } from '../../../domain/collections';
import { getRecordKind } from '../../../domain/records/paths';
import { getRecordKey, listRemovalsInUse, listUnusedDefaults } from '../../../domain/sync/recordDiffs';
import type { PathChange } from '../../git/diffTrees';
import type { RecordFileReader, RecordLocation } from './recordFileReader';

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

export async function listOverlaps(
  reader: RecordFileReader,
  localChanges: readonly PathChange[],
  remoteChanges: readonly PathChange[],
  isUnion: boolean,
): Promise<Overlap[]> {
  const distinctRemoteChanges = omitIdenticalWrites(remoteChanges, localChanges);
  const localDiffs = await reader.diffRecords(omitIdenticalWrites(localChanges, remoteChanges));
  const remoteDiffs = await reader.diffRecords(distinctRemoteChanges);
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
