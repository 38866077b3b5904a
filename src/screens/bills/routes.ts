import type { Screens } from '../../navigation/routeParams';
import { BillDetailScreen } from './BillDetailScreen';
import { EditBillScreen } from './EditBillScreen';

export type BillRouteParams = {
  BillDetail: { id: string };
  EditBill: { id: string } | undefined;
};

export const BILL_SCREENS: Screens<BillRouteParams> = { BillDetail: BillDetailScreen, EditBill: EditBillScreen };
