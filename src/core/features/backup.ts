import type { BackupServices } from '../../domain/backup/services';
import type { FeatureContext } from './featureContext';

export function createBackupServices(context: FeatureContext): BackupServices {
  return {};
}
