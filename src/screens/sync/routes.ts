import type { Screens } from '../../navigation/routeParams';
import { ConflictsScreen } from './conflicts/ConflictsScreen';
import { ConnectRepositoryScreen } from './connect/ConnectRepositoryScreen';
import { ReplaceTokenScreen } from './connect/ReplaceTokenScreen';
import { SyncIssuesScreen } from './issues/SyncIssuesScreen';
import { SyncQuestionScreen } from './SyncQuestionScreen';
import { SyncScreen } from './SyncScreen';

export type SyncRouteParams = {
  /** `id` selects one record's conflict. */
  Conflicts: { id: string } | undefined;
  ConnectRepository: undefined;
  ReplaceToken: undefined;
  Sync: undefined;
  SyncIssues: undefined;
  SyncQuestion: undefined;
};

export const SYNC_SCREENS: Screens<SyncRouteParams> = {
  Conflicts: ConflictsScreen,
  ConnectRepository: ConnectRepositoryScreen,
  ReplaceToken: ReplaceTokenScreen,
  Sync: SyncScreen,
  SyncIssues: SyncIssuesScreen,
  SyncQuestion: SyncQuestionScreen,
};
