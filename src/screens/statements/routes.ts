import type { Screens } from '../../navigation/routeParams';

export type StatementRouteParams = Record<never, undefined>;

export const STATEMENT_SCREENS: Screens<StatementRouteParams> = {};
