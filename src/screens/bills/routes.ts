import type { Screens } from '../../navigation/routeParams';

export type BillRouteParams = Record<never, undefined>;

export const BILL_SCREENS: Screens<BillRouteParams> = {};
