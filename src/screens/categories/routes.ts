import type { Screens } from '../../navigation/routeParams';

export type CategoryRouteParams = Record<never, undefined>;

export const CATEGORY_SCREENS: Screens<CategoryRouteParams> = {};
