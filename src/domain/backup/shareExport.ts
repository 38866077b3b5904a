import type { Services } from '../services';

const EXPORT_DIRECTORY = 'exports';

export interface ExportFile {
  name: string;
  mimeType: string;
  /** Creates the file at the FileSystem path `path`. */
  writeFile(path: string): Promise<void>;
}

export function deleteExports({ fileSystem }: Pick<Services, 'fileSystem'>): Promise<void> {
  return fileSystem.deletePath(EXPORT_DIRECTORY);
}

/**
 * Writes a file and opens the share sheet. The file stays until the next launch or export, because Android's share
 * call returns before the recipient has read it.
 */
export async function shareExport(
  services: Pick<Services, 'documents' | 'fileSystem'>,
  { name, mimeType, writeFile }: ExportFile,
): Promise<void> {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await deleteExports(services);
  try {
    await writeFile(path);
  } catch (error) {
    // A partial file may be what filled the disk.
    await deleteExports(services);
    throw error;
  }
  await services.documents.shareFile(path, mimeType);
}
