import { createArchives } from '../../data/export/createArchives';
import type { BackupServices } from '../../domain/backup/services';
import { deleteExports } from '../../domain/backup/shareExport';
import { runInBackground } from '../../domain/scheduling';
import type { FeatureContext } from './featureContext';

export function createBackupServices({ services, store }: FeatureContext): BackupServices {
  runInBackground(deleteExports(services));
  return { archives: createArchives(store, services.clock) };
}
