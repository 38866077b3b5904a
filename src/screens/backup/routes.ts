import type { Screens } from '../../navigation/routeParams';
import { ExportScreen } from './ExportScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

export type BackupRouteParams = { Export: undefined; RestoreBackup: undefined };

export const BACKUP_SCREENS: Screens<BackupRouteParams> = { Export: ExportScreen, RestoreBackup: RestoreBackupScreen };
