import { File } from 'expo-file-system';

export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Reads a file that a native module left in the cache directory, then deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  try {
    return await new File(uri).bytes();
  } finally {
    deleteTemporaryFile(uri);
  }
}
