export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

export interface PathInfo {
  isDirectory: boolean;
  /** 0 for a directory. */
  byteCount: number;
}

/**
 * The app's private files. Paths are relative to the storage root and use `/`, because the absolute location changes
 * between iOS app updates. Every method that creates a file also creates its parent directories.
 */
export interface FileSystem {
  /** Resolves to undefined if no file exists at `path`. */
  readFile(path: string): Promise<Uint8Array | undefined>;
  /** Writes exactly the bytes of the view, in place. Not atomic. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file or a directory. A file at `targetPath` is deleted first, so the replacement is not atomic. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** Resolves to an empty list if no directory exists at `path`. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getPathInfo(path: string): Promise<PathInfo | undefined>;
  /** Returns a URI from which an image view can load the file. */
  getUri(path: string): Promise<string>;
}

// The secure store cannot list its keys, so every key is declared here, where erasing the device finds it.
export const SETTING_KEYS = [
  'entitlement',
  'permissions.notificationsRequested',
  'preferences',
  'readers',
  'statementProfiles',
  'sync',
] as const;
export const SECRET_KEYS = ['agent.credentials', 'install', 'sync.token'] as const;

export type SettingKey = (typeof SETTING_KEYS)[number];
export type SecretKey = (typeof SECRET_KEYS)[number];

export interface KeyValueStore<Key extends string = string> {
  getItem: (key: Key) => Promise<string | null>;
  setItem: (key: Key, value: string) => Promise<void>;
  removeItem: (key: Key) => Promise<void>;
}
