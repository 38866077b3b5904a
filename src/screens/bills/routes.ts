import type { Bill } from '../../domain/records/schemas';
import type { Screens } from '../../navigation/routeParams';
import { BillDetailScreen } from './BillDetailScreen';
import { EditBillScreen } from './EditBillScreen';

export type BillRouteParams = {
  BillDetail: { id: string };
  /** Without an `id` it adds a bill, starting from `prefill`. */
  EditBill: { id?: string; prefill?: Partial<Bill> } | undefined;
};

export const BILL_SCREENS: Screens<BillRouteParams> = { BillDetail: BillDetailScreen, EditBill: EditBillScreen };
