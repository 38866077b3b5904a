import { deleteExpiredDrafts } from '../domain/drafts/manageDrafts';
import type { Unsubscribe } from '../domain/observable';
import { combineSubscriptions, subscribeToForeground, subscribeToInterval } from '../domain/platform/events';
import { runInBackground } from '../domain/scheduling';
import type { Services } from '../domain/services';
import { startCapture } from './features/capture';
import { startPlan } from './features/plan';
import { startRates } from './features/rates';
import { startReminders } from './features/reminders';
import { startSync } from './features/sync';

const DATE_CHECK_INTERVAL_MS = 30_000;

/** Starts all background work, and returns the function that stops it. */
export function startServices(services: Services): Unsubscribe {
  const { lifecycle, today } = services;
  const expireDrafts = (): void => runInBackground(deleteExpiredDrafts(services));
  expireDrafts();
  return combineSubscriptions([
    subscribeToForeground(lifecycle, today.refreshDate),
    subscribeToInterval(DATE_CHECK_INTERVAL_MS, today.refreshDate),
    today.subscribe(expireDrafts),
    startCapture(services),
    startPlan(services),
    startRates(services),
    startReminders(services),
    startSync(services),
  ]);
}
