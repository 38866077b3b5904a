import { AppError } from '../errors';
import type { ProgressListener } from '../scheduling';
import type { Services } from '../services';
import type { DownloadOptions } from '../sync/services';
import { shareExport } from './shareExport';

export interface MissingFiles {
  count: number;
  /** Why they could not be downloaded. */
  error: AppError;
}

/** The ledger holds only one version of a record in conflict. @throws AppError `backup.conflictsOpen` */
export function assertNoConflicts({ ledger }: Pick<Services, 'ledger'>): void {
  const count = ledger.listConflictIds().length;
  if (count > 0) throw new AppError('backup.conflictsOpen', { count });
}

export function getExportName({ today }: Pick<Services, 'today'>, extension: string): string {
  return `counterfoil-${today.getState().date}.${extension}`;
}

/** Downloads the receipts that are not on this device. Resolves to undefined once a backup would be complete. */
export async function prepareBackup(
  services: Pick<Services, 'ledger' | 'sync'>,
  options?: DownloadOptions,
): Promise<MissingFiles | undefined> {
  assertNoConflicts(services);
  try {
    await services.sync.downloadMissingFiles(options);
    return undefined;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { count: (await services.sync.listMissingFiles()).length, error };
  }
}

/** Shares a zip of the ledger's files that are on this device. Call `prepareBackup` first. */
export async function exportBackup(
  services: Pick<Services, 'archives' | 'documents' | 'fileSystem' | 'ledger' | 'today'>,
  onProgress?: ProgressListener,
): Promise<void> {
  assertNoConflicts(services);
  await shareExport(services, {
    name: getExportName(services, 'zip'),
    mimeType: 'application/zip',
    writeFile: (path) => services.archives.writeLedgerZip(path, onProgress),
  });
}
