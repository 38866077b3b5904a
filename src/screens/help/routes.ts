import type { Screens } from '../../navigation/routeParams';

export type HelpRouteParams = Record<never, undefined>;

export const HELP_SCREENS: Screens<HelpRouteParams> = {};
