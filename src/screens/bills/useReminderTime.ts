import { REMINDER_HOUR } from '../../domain/bills/planReminders';
import { toLocalInstant } from '../../domain/dates/calendar';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns the time of day of every reminder, in the user's format. */
export function useReminderTime(): string {
  const { formatTime, today } = useFormatter();
  return formatTime(toLocalInstant(today, REMINDER_HOUR));
}
