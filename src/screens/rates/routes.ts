import type { Screens } from '../../navigation/routeParams';

export type RateRouteParams = Record<never, undefined>;

export const RATE_SCREENS: Screens<RateRouteParams> = {};
