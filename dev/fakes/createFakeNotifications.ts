import type { Notifications, Reminder } from '../../src/domain/platform/notifications';

export interface FakeNotifications extends Notifications {
  getReminders(): readonly Reminder[];
  /** Acts as a tap on a reminder. With no subscriber yet, it is the reminder that launched the app. */
  openReminder(billId: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(billId: string) => void>();
  let scheduledReminders: readonly Reminder[] = [];
  let launchBillId: string | undefined;

  function openReminder(billId: string): void {
    launchBillId = listeners.size === 0 ? billId : undefined;
    listeners.forEach((listener) => listener(billId));
  }

  return {
    async replaceReminders(reminders) {
      scheduledReminders = [...reminders];
    },
    subscribeToOpenedReminders(listener) {
      listeners.add(listener);
      if (launchBillId) openReminder(launchBillId);
      return () => listeners.delete(listener);
    },
    getReminders: () => scheduledReminders,
    openReminder,
  };
}
