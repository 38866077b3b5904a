// Every function here needs the ledger's write lock, under which the index is known to reflect the head.
import { findReceiptPath } from '../../../domain/records/references';
import { and, eq, type SQL } from 'drizzle-orm';

import { serializeRecord } from '../../../domain/records/recordFiles';
import { writeDurably } from '../../database/openDatabase';
import { conflicts } from '../../database/schema/conflicts';
import { readCommit } from '../../git/commits';
import { deleteRef, writeRef } from '../../git/refs';
import { diffCommits, type Repository } from '../../ledger/repository';
import type { MergedRecord } from '../rebase/mergeOverlap';
import { findLastAuthor } from './findLastAuthor';
import { listStoredConflicts, type StoredConflict } from './listConflicts';

function getConflictRef(recordId: string): string {
  return `refs/conflicts/${recordId}`;
}

function matchConflict({ kind, recordId }: StoredConflict): SQL | undefined {
  return and(eq(conflicts.kind, kind), eq(conflicts.recordId, recordId));
}

export async function deleteConflict({ database, fileSystem }: Repository, conflict: StoredConflict): Promise<void> {
  database.delete(conflicts).where(matchConflict(conflict)).run();
  await deleteRef(fileSystem, getConflictRef(conflict.recordId));
}

export async function deleteResolvedConflicts(repository: Repository): Promise<void> {
  for (const conflict of listStoredConflicts(repository)) {
    if (!conflict.isOpen) await deleteConflict(repository, conflict);
  }
}

/**
 * Puts the local versions on the disk, before the branch leaves `localId`. If it never does, the rows are not open
 * and are deleted. A conflict that is already open keeps its local version, which is the one that the user wrote.
 */
export async function storeConflicts(
  repository: Repository,
  records: readonly MergedRecord[],
  { localId, remoteId }: { localId: string; remoteId: string },
): Promise<void> {
  if (records.length === 0) return;
  const { database, fileSystem, objects, trees } = repository;
  await deleteResolvedConflicts(repository);

  const localTreeId = (await readCommit(objects, localId)).treeId;
  const remoteHeadAuthor = (await readCommit(objects, remoteId)).author;
  const rows: (typeof conflicts.$inferInsert)[] = [];
  for (const { kind, id, paths, versions } of records) {
    const receiptPath = findReceiptPath(kind, versions.local);
    await writeRef(fileSystem, getConflictRef(id), localId);
    rows.push({
      kind,
      recordId: id,
      baseContent: versions.base && serializeRecord(kind, versions.base),
      localContent: versions.local && serializeRecord(kind, versions.local),
      localReceiptBlobId: receiptPath && (await trees.findEntry(localTreeId, receiptPath))?.id,
      paths,
      localAuthor: await findLastAuthor(repository, localId, paths),
      remoteAuthor: remoteHeadAuthor,
    });
  }
  writeDurably(database, () =>
    database.transaction(() => {
      for (const row of rows) database.insert(conflicts).values(row).onConflictDoNothing().run();
    }),
  );
}

/** Records who made the remote version of each conflict whose record changed between `baseId` and `remoteId`. */
export async function updateRemoteAuthors(
  repository: Repository,
  baseId: string | undefined,
  remoteId: string,
): Promise<void> {
  const storedConflicts = listStoredConflicts(repository);
  if (storedConflicts.length === 0) return;
  const remotePaths = (await diffCommits(repository, baseId, remoteId)).map(({ path }) => path);
  for (const conflict of storedConflicts) {
    const fileName = `/${conflict.recordId}.json`;
    const changedPaths = remotePaths.filter((path) => conflict.paths.includes(path) || path.endsWith(fileName));
    if (changedPaths.length === 0) continue;
    const remoteAuthor = await findLastAuthor(repository, remoteId, changedPaths);
    const paths = [...new Set([...conflict.paths, ...changedPaths])];
    repository.database.update(conflicts).set({ paths, remoteAuthor }).where(matchConflict(conflict)).run();
  }
}
