import type { Screens } from '../../navigation/routeParams';
import { RestoreBackupScreen } from './RestoreBackupScreen';

export type BackupRouteParams = { RestoreBackup: undefined };

export const BACKUP_SCREENS: Screens<BackupRouteParams> = { RestoreBackup: RestoreBackupScreen };
