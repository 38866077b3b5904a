import { getRecordKind } from '../../domain/records/paths';
import { buildObject } from '../git/objects';
import type { Repository } from '../ledger/repository';
import { getWorkingTreePath } from '../ledger/workingTree';

/**
 * Resolves to the bytes of `blobId`, or to undefined for an attachment that is not downloaded. It prefers the working
 * tree's copy, because reading a blob keeps its whole pack in memory. It needs no lock: a copy that a save or a sync
 * changed meanwhile fails the hash check.
 */
export async function readHeadFile(
  { cryptography, fileSystem, objects }: Repository,
  path: string,
  blobId: string,
): Promise<Uint8Array | undefined> {
  const bytes = await fileSystem.readFile(getWorkingTreePath(path));
  if (bytes && (await buildObject(cryptography, 'blob', bytes)).id === blobId) return bytes;
  return (getRecordKind(path) ? await objects.readObject(blobId) : await objects.findObject(blobId))?.content;
}
