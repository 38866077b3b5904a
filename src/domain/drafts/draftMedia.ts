import type { Services } from '../services';
import type { Draft } from './draft';

/** Outside the working tree, so that nothing in it can be committed or exported. */
export const DRAFT_MEDIA_DIRECTORY = 'drafts';

export function listMediaPaths({ imagePath, audioPath }: Draft): string[] {
  return [imagePath, audioPath].filter((path) => path !== undefined);
}

/** Resolves to a path that no earlier file had, because image views cache by URI. */
export async function writeDraftMedia(
  { cryptography, fileSystem }: Pick<Services, 'cryptography' | 'fileSystem'>,
  bytes: Uint8Array,
  extension: 'jpg' | 'm4a',
): Promise<string> {
  const path = `${DRAFT_MEDIA_DIRECTORY}/${cryptography.createId()}.${extension}`;
  await fileSystem.writeFile(path, bytes);
  return path;
}

/** Deletes the files that belong to no draft, which an interrupted capture or discard leaves. */
export async function deleteOrphanedMedia({
  drafts,
  fileSystem,
}: Pick<Services, 'drafts' | 'fileSystem'>): Promise<void> {
  for (const { name } of await fileSystem.listDirectory(DRAFT_MEDIA_DIRECTORY)) {
    const path = `${DRAFT_MEDIA_DIRECTORY}/${name}`;
    if (!drafts.getState().drafts.flatMap(listMediaPaths).includes(path)) await fileSystem.deletePath(path);
  }
}
