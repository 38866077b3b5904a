import type { Unsubscribe } from '../observable';

export interface Reminder {
  id: string;
  billId: string;
  title: string;
  body: string;
  fireAt: Date;
}

export interface Notifications {
  /** Cancels every scheduled reminder and schedules `reminders`, whose instants must be in the future. */
  replaceReminders(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Reports each tapped reminder once, including the one that launched the app. */
  subscribeToOpenedReminders(listener: (billId: string) => void): Unsubscribe;
}
