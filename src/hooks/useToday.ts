import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useToday(): string {
  return useObservable(useServices().today).date;
}
