import type { Documents, PickedFile } from '../../src/domain/platform/documents';
import type { FileSystem } from '../../src/domain/platform/storage';

export interface SharedFile {
  path: string;
  mimeType: string;
  /** The file's content at the moment of sharing. */
  bytes: Uint8Array;
}

export interface FakeDocuments extends Documents {
  sharedFiles: SharedFile[];
  /** With undefined, which is the default, the user cancels the picker. */
  setPickedFile(file: { name: string; bytes: Uint8Array } | undefined): void;
}

/** `writePdf` writes the HTML itself, so that a test can read what would be printed. */
export function createFakeDocuments(fileSystem: FileSystem): FakeDocuments {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | undefined;

  return {
    sharedFiles,
    pickFile: async () => pickedFile,
    async shareFile(path, mimeType) {
      const bytes = await fileSystem.readFile(path);
      if (!bytes) throw new Error(`No file exists at path ${path}`);
      sharedFiles.push({ path, mimeType, bytes });
    },
    writePdf: (path, html) => fileSystem.writeFile(path, new TextEncoder().encode(html)),
    setPickedFile(file) {
      pickedFile = file && { name: file.name, byteCount: file.bytes.length, readBytes: async () => file.bytes };
    },
  };
}
