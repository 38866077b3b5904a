import type { FileSystem } from '../../domain/platform/storage';
import { WORKING_TREE_DIRECTORY } from '../files/directories';

export function getWorkingTreePath(repositoryPath: string): string {
  return `${WORKING_TREE_DIRECTORY}/${repositoryPath}`;
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Deletes the directories that deleting the working tree's `deletedPaths` left empty, as git does. */
export async function deleteEmptyDirectories(fileSystem: FileSystem, deletedPaths: readonly string[]): Promise<void> {
  for (const directory of new Set(deletedPaths.map(getParentDirectory))) {
    if (directory === WORKING_TREE_DIRECTORY || (await fileSystem.listDirectory(directory)).length > 0) continue;
    await fileSystem.deletePath(directory);
    await deleteEmptyDirectories(fileSystem, [directory]);
  }
}

/** Lists the working tree's files by their paths in the repository. */
export async function listWorkingTreeFiles(fileSystem: FileSystem, prefix = ''): Promise<string[]> {
  const paths: string[][] = [];
  for (const { name, isDirectory } of await fileSystem.listDirectory(getWorkingTreePath(prefix).slice(0, -1))) {
    if (name === '.git') continue;
    paths.push(isDirectory ? await listWorkingTreeFiles(fileSystem, `${prefix}${name}/`) : [prefix + name]);
  }
  return paths.flat();
}
