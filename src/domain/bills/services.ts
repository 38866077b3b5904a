import type { Observable } from '../observable';
import type { PermissionStatus } from '../platform/device';

export interface ReminderState {
  /** The notification permission. Undefined until it is first read. */
  permission?: PermissionStatus;
}

export interface Reminders extends Observable<ReminderState> {
  refreshPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if reminders are enabled and the user has not answered it yet. */
  requestPermission(): Promise<void>;
}

export interface ReminderServices {
  reminders: Reminders;
}
