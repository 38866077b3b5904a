import { File, Paths } from 'expo-file-system';

export const CACHE_FILE_BYTES = Uint8Array.of(1, 2, 3);

export function writeCacheFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write(CACHE_FILE_BYTES);
  return file;
}
