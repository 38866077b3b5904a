import type { FileSystem } from '../../domain/platform/storage';
import { decodeText, encodeText } from '../bytes';
import { GIT_DIRECTORY } from '../files/directories';

/** The local branch, whatever the remote's is called. */
export const LOCAL_BRANCH = 'main';
export const HEAD_REF = `refs/heads/${LOCAL_BRANCH}`;

/** Resolves to undefined if the ref is missing or truncated. */
export async function readRef(fileSystem: FileSystem, ref: string): Promise<string | undefined> {
  const bytes = await fileSystem.readFile(`${GIT_DIRECTORY}/${ref}`);
  return bytes && /^[0-9a-f]{40}\b/.exec(decodeText(bytes))?.[0];
}

export function writeRef(fileSystem: FileSystem, ref: string, commitId: string): Promise<void> {
  return fileSystem.writeFile(`${GIT_DIRECTORY}/${ref}`, encodeText(`${commitId}\n`));
}

export function deleteRef(fileSystem: FileSystem, ref: string): Promise<void> {
  return fileSystem.deletePath(`${GIT_DIRECTORY}/${ref}`);
}
