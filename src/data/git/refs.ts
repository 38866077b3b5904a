import type { FileSystem } from '../../domain/platform/storage';
import { decodeText, encodeText } from '../bytes';
import { GIT_DIRECTORY } from '../files/directories';

/** The local branch, whatever the remote's is called. */
export const LOCAL_BRANCH = 'main';
export const HEAD_REF = `refs/heads/${LOCAL_BRANCH}`;

export function getRefPath(ref: string): string {
  return `${GIT_DIRECTORY}/${ref}`;
}

/** Resolves to undefined if the ref is missing or truncated. */
export async function readRef(fileSystem: FileSystem, ref: string): Promise<string | undefined> {
  const bytes = await fileSystem.readFile(getRefPath(ref));
  return bytes && /^[0-9a-f]{40}\b/.exec(decodeText(bytes))?.[0];
}

export function encodeRef(commitId: string): Uint8Array {
  return encodeText(`${commitId}\n`);
}

export function writeRef(fileSystem: FileSystem, ref: string, commitId: string): Promise<void> {
  return fileSystem.writeFile(getRefPath(ref), encodeRef(commitId));
}

export function deleteRef(fileSystem: FileSystem, ref: string): Promise<void> {
  return fileSystem.deletePath(getRefPath(ref));
}
