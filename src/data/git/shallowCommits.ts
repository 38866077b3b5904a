import type { FileSystem } from '../../domain/platform/storage';
import { decodeText, encodeText } from '../bytes';
import { GIT_DIRECTORY } from '../files/directories';

const SHALLOW_PATH = `${GIT_DIRECTORY}/shallow`;

/** Lists the commits that were fetched without their parents. */
export async function listShallowCommitIds(fileSystem: FileSystem): Promise<string[]> {
  const bytes = await fileSystem.readFile(SHALLOW_PATH);
  return (bytes && decodeText(bytes).match(/[0-9a-f]{40}/g)) ?? [];
}

export async function addShallowCommitId(fileSystem: FileSystem, commitId: string): Promise<void> {
  const commitIds = new Set([...(await listShallowCommitIds(fileSystem)), commitId]);
  await fileSystem.writeFile(SHALLOW_PATH, encodeText(`${[...commitIds].join('\n')}\n`));
}
