export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Paths are those of `FileSystem`. */
export interface Documents {
  /** Resolves to undefined if the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Opens the share sheet. On Android it resolves before the recipient has read the file. */
  shareFile(path: string, mimeType: string): Promise<void>;
  writePdf(path: string, html: string): Promise<void>;
}
