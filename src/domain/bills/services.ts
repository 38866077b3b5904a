import type { Observable } from '../observable';
import type { PermissionStatus } from '../platform/device';

export interface ReminderState {
  /** The notification permission. Undefined until it is first read. */
  permission?: PermissionStatus;
  /** The bill of a tapped reminder, until a screen has opened it. */
  openedBillId?: string;
}

export interface Reminders extends Observable<ReminderState> {
  refreshPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if reminders are enabled and the user has not answered it yet. */
  requestPermission(): Promise<void>;
  setOpenedBillId(billId: string | undefined): void;
}

export interface ReminderServices {
  reminders: Reminders;
}
