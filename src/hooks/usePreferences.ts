import type { Preferences } from '../domain/preferences/preferences';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function usePreferences(): Preferences {
  return useObservable(useServices().preferences);
}
