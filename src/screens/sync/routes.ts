import type { Screens } from '../../navigation/routeParams';
import { ConnectRepositoryScreen } from './ConnectRepositoryScreen';

export type SyncRouteParams = { ConnectRepository: undefined };

export const SYNC_SCREENS: Screens<SyncRouteParams> = { ConnectRepository: ConnectRepositoryScreen };
