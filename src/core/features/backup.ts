import type { BackupServices } from '../../domain/backup/services';
import { deleteExports } from '../../domain/backup/shareExport';
import { runInBackground } from '../../domain/scheduling';
import type { FeatureContext } from './featureContext';

export function createBackupServices({ services }: FeatureContext): BackupServices {
  runInBackground(deleteExports(services));
  return {};
}
