import { init } from 'isomorphic-git';

import type { Cryptography } from '../../domain/platform/device';
import { encodeText } from '../bytes';
import type { Database } from '../database/database';
import type { AtomicFileSystem } from '../files/atomicFileSystem';
import { GIT_DIRECTORY, WORKING_TREE_DIRECTORY } from '../files/directories';
import { createWriteJournal, type WriteJournal } from '../files/writeJournal';
import { readTreeId } from '../git/commits';
import { diffTrees, type PathChange } from '../git/diffTrees';
import { createObjectStore, type ObjectStore } from '../git/objectStore';
import { HEAD_REF, LOCAL_BRANCH } from '../git/refs';
import { createTreeStore, type TreeStore } from '../git/treeStore';
import { createLedgerIndex, type LedgerIndex } from './index/ledgerIndex';

export interface Storage {
  cryptography: Cryptography;
  database: Database;
  fileSystem: AtomicFileSystem;
}

/** The git repository, which is the source of truth, with the index that projects it. */
export interface Repository extends Storage {
  index: LedgerIndex;
  journal: WriteJournal;
  objects: ObjectStore;
  trees: TreeStore;
}

export function createRepository({ cryptography, database, fileSystem }: Storage): Repository {
  const journal = createWriteJournal(database, fileSystem);
  const objects = createObjectStore(fileSystem, cryptography, journal);
  const index = createLedgerIndex(database);
  return { cryptography, database, fileSystem, index, journal, objects, trees: createTreeStore(objects) };
}

/** Creates `.git`, or completes one whose creation was interrupted. */
export async function initializeGitDirectory({ fileSystem, objects }: Repository): Promise<void> {
  const headPath = `${GIT_DIRECTORY}/HEAD`;
  if ((await fileSystem.getPathInfo(headPath))?.byteCount) return;
  await init({ ...objects.getGitOptions(), dir: WORKING_TREE_DIRECTORY, defaultBranch: LOCAL_BRANCH });
  // `init` does nothing once the config file exists, which it writes before HEAD.
  await fileSystem.writeFile(headPath, encodeText(`ref: ${HEAD_REF}\n`));
}

export async function diffCommits(
  { objects, trees }: Pick<Repository, 'objects' | 'trees'>,
  oldCommitId: string | undefined,
  newCommitId: string | undefined,
): Promise<PathChange[]> {
  return diffTrees(trees, await readTreeId(objects, oldCommitId), await readTreeId(objects, newCommitId));
}
