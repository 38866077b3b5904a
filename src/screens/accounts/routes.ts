import type { Screens } from '../../navigation/routeParams';
import { AccountDetailScreen } from './AccountDetailScreen';
import { EditAccountScreen } from './EditAccountScreen';
import { ReconcileScreen } from './ReconcileScreen';

export type AccountRouteParams = {
  AccountDetail: { id: string };
  EditAccount: { id: string } | undefined;
  Reconcile: { id: string };
};

export const ACCOUNT_SCREENS: Screens<AccountRouteParams> = {
  AccountDetail: AccountDetailScreen,
  EditAccount: EditAccountScreen,
  Reconcile: ReconcileScreen,
};
