import { AndroidImportance, getNotificationChannelAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

export const REMINDER_CHANNEL_ID = 'bill-reminders';

/** Shown until the first `replaceReminders` call supplies the translated name. */
const INITIAL_CHANNEL_NAME = 'Counterfoil';

/** Creates or renames the Android channel. */
export async function saveReminderChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
}

export async function ensureReminderChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (!(await getNotificationChannelAsync(REMINDER_CHANNEL_ID))) await saveReminderChannel(INITIAL_CHANNEL_NAME);
}
