import type { Unsubscribe } from '../../domain/observable';
import { combineSubscriptions } from '../../domain/platform/events';
import type { Services } from '../../domain/services';

export function startReminders(services: Services): Unsubscribe {
  return combineSubscriptions([]);
}
