import type { Screens } from '../../navigation/routeParams';

export type ActivityRouteParams = Record<never, undefined>;

export const ACTIVITY_SCREENS: Screens<ActivityRouteParams> = {};
