import { useObservable } from '../../hooks/useObservable';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

/** Returns whether reminders are enabled in the app while the system denies it notifications. */
export function useAreRemindersBlocked(): boolean {
  const { areRemindersEnabled } = usePreferences();
  const { permission } = useObservable(useServices().reminders);
  return areRemindersEnabled && permission === 'denied';
}
