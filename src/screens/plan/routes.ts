import type { Screens } from '../../navigation/routeParams';
import { PlanScreen } from './PlanScreen';

export type PlanRouteParams = { Plan: undefined };

export const PLAN_SCREENS: Screens<PlanRouteParams> = { Plan: PlanScreen };
