import { findReceiptPath, getRecordKey } from '../../../domain/records/references';
import { type ConversionContext, getConversionContext } from '../../../domain/rates/convertTransaction';
import {
  getReceiptPath,
  getRecordKind,
  RECEIPT_DIRECTORY,
  SETTINGS_ID,
  SETTINGS_PATH,
} from '../../../domain/records/paths';
import type { LedgerSettings } from '../../../domain/records/schemas';
import { createYielder } from '../../../domain/scheduling';
import type { MergeVersions } from '../../../domain/sync/mergeRecord';
import { diffTrees, type PathChange } from '../../git/diffTrees';
import type { TreeEdit } from '../../git/treeStore';
import type { SyncContext } from '../syncContext';
import { listOverlaps } from './listOverlaps';
import { type MergedRecord, mergeOverlap } from './mergeOverlap';
import { getIdFromPath, type RecordFileReader } from './recordFileReader';
import { toTreeEdit } from './stageCommits';

export interface TreeMerge {
  treeId: string | undefined;
  conflicts: MergedRecord[];
  /** Returns whether a local change applies to the remote's tree as it is. */
  isIndependent(change: PathChange): boolean;
}

/** The home currency is the remote's if that side changed it. */
async function readConversionContext(
  context: SyncContext,
  reader: RecordFileReader,
  treeIds: MergeVersions<string>,
): Promise<ConversionContext> {
  async function readHomeCurrency(treeId: string | undefined): Promise<string | undefined> {
    const file = await reader.findRecordFile(treeId, { kind: 'settings', id: SETTINGS_ID, paths: [SETTINGS_PATH] });
    return (file?.record as LedgerSettings | undefined)?.homeCurrency;
  }

  const localContext = getConversionContext(context);
  const homeCurrency = await readHomeCurrency(treeIds.remote);
  const isChanged = homeCurrency !== undefined && homeCurrency !== (await readHomeCurrency(treeIds.base));
  return isChanged ? { ...localContext, homeCurrency } : localContext;
}

function createIndependenceTest(
  remoteChanges: readonly PathChange[],
  mergedRecords: readonly MergedRecord[],
): TreeMerge['isIndependent'] {
  const mergedKeys = new Set(mergedRecords.map(getRecordKey));
  const decidedPaths = new Set([
    ...remoteChanges.map(({ path }) => path),
    ...mergedRecords.flatMap(({ paths }) => paths),
  ]);
  const keptReceiptPaths = new Set(mergedRecords.map(({ kind, record }) => findReceiptPath(kind, record)));
  const localReceiptPaths = new Set(mergedRecords.map(({ kind, versions }) => findReceiptPath(kind, versions.local)));

  return ({ path, after }) => {
    if (decidedPaths.has(path)) return false;
    const kind = getRecordKind(path);
    if (kind) return !mergedKeys.has(getRecordKey({ kind, id: getIdFromPath(path) }));
    // A receipt follows its transaction: it is not deleted if the merged version names it, nor added unless it does.
    return keptReceiptPaths.has(path) ? after !== undefined : !localReceiptPaths.has(path);
  };
}

/** Where both sides attached a different image to one transaction, the local one is kept under its blob id. */
function copyReplacedReceipts(localChanges: readonly PathChange[], remoteChanges: readonly PathChange[]): TreeEdit[] {
  const remoteBlobIds = new Map(remoteChanges.map(({ path, after }) => [path, after?.blobId]));
  return localChanges.flatMap(({ path, after }) => {
    const remoteBlobId = path.startsWith(`${RECEIPT_DIRECTORY}/`) ? remoteBlobIds.get(path) : undefined;
    const isReplaced = after && remoteBlobId && after.blobId !== remoteBlobId;
    return isReplaced ? { path: getReceiptPath(after.blobId), blobId: after.blobId } : [];
  });
}

/**
 * Stages the three-way merge of two trees, matching records by id. It alone decides what the ledger holds after a
 * sync. With an undefined base it takes the union. Of any other file that both sides changed, the remote's is kept.
 */
export async function mergeTrees(
  context: SyncContext,
  reader: RecordFileReader,
  treeIds: MergeVersions<string>,
): Promise<TreeMerge> {
  const { store } = context;
  if (treeIds.remote === treeIds.base) return { treeId: treeIds.local, conflicts: [], isIndependent: () => true };
  if (treeIds.local === treeIds.base) return { treeId: treeIds.remote, conflicts: [], isIndependent: () => false };

  const localChanges = await diffTrees(store.trees, treeIds.base, treeIds.local);
  const remoteChanges = await diffTrees(store.trees, treeIds.base, treeIds.remote);
  const mergedRecords: MergedRecord[] = [];
  const yieldIfDue = createYielder();
  let conversion: ConversionContext | undefined;
  for (const overlap of await listOverlaps(reader, localChanges, remoteChanges, !treeIds.base)) {
    conversion ??= await readConversionContext(context, reader, treeIds);
    mergedRecords.push(await mergeOverlap({ conversion, reader, repository: store, treeIds }, overlap));
    await yieldIfDue();
  }

  const isIndependent = createIndependenceTest(remoteChanges, mergedRecords);
  const treeId = await store.trees.stageEdits(treeIds.remote, [
    ...localChanges.filter(isIndependent).map(toTreeEdit),
    ...mergedRecords.flatMap(({ edits }) => edits),
    ...copyReplacedReceipts(localChanges, remoteChanges),
  ]);
  return { treeId, conflicts: mergedRecords.filter(({ isConflict }) => isConflict), isIndependent };
}
