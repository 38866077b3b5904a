import type { ActivityEntry } from '../../domain/activity/services';
import type { RecordKind } from '../../domain/records/schemas';
import type { Screens } from '../../navigation/routeParams';
import { ActivityEntryScreen } from './ActivityEntryScreen';
import { ActivityScreen } from './ActivityScreen';
import { RecordHistoryScreen } from './RecordHistoryScreen';

export type ActivityRouteParams = {
  Activity: undefined;
  ActivityEntry: { entry: ActivityEntry };
  RecordHistory: { kind: RecordKind; id: string };
};

export const ACTIVITY_SCREENS: Screens<ActivityRouteParams> = {
  Activity: ActivityScreen,
  ActivityEntry: ActivityEntryScreen,
  RecordHistory: RecordHistoryScreen,
};
