import type { Screens } from '../../navigation/routeParams';

export type BudgetRouteParams = Record<never, undefined>;

export const BUDGET_SCREENS: Screens<BudgetRouteParams> = {};
