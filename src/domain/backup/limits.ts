import { AppError } from '../errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_ENTRY_MEGABYTES = 50;
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_ENTRY_COUNT = 250_000;

/** Applies to the zip file, and to its unpacked entries together. @throws AppError `backup.tooLarge` */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError('backup.tooLarge', { limit: MAX_BACKUP_MEGABYTES });
  }
}

/** @throws AppError `backup.entryTooLarge` */
export function assertEntrySize(path: string, byteCount: number): void {
  if (byteCount > MAX_ENTRY_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError('backup.entryTooLarge', { path, limit: MAX_ENTRY_MEGABYTES });
  }
}

/** @throws AppError `backup.tooManyEntries` */
export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) throw new AppError('backup.tooManyEntries', { limit: MAX_ENTRY_COUNT });
}
