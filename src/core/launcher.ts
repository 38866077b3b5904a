import { createStore } from 'zustand/vanilla';

import type { Observable } from '../domain/observable';
import { type Preferences, preferencesSchema } from '../domain/preferences/preferences';
import type { Progress } from '../domain/scheduling';
import type { Services } from '../domain/services';
import type { Adapters } from './adapters';
import { createServices } from './createServices';
import { eraseStorage, openPreferences } from './storage';

/** A repair of fewer files ends behind the splash screen. */
const MIN_VISIBLE_REPAIR_COUNT = 200;

export type LaunchState =
  | { status: 'repairing'; preferences: Preferences; progress: Progress }
  | { status: 'failed'; preferences: Preferences; error: unknown }
  | { status: 'erasing'; preferences: Preferences }
  | { status: 'running'; services: Services };

async function launchApp(adapters: Adapters, setState: (state: LaunchState) => void): Promise<void> {
  let preferences = preferencesSchema.parse({});
  try {
    preferences = (await openPreferences(adapters)).getState();
    const services = await createServices(adapters, (progress) => {
      if (progress.totalCount >= MIN_VISIBLE_REPAIR_COUNT) setState({ status: 'repairing', preferences, progress });
    });
    services.ledger.damage.subscribe(({ error }) =>
      setState({ status: 'failed', preferences: services.preferences.getState(), error }),
    );
    setState({ status: 'running', services });
  } catch (error) {
    setState({ status: 'failed', preferences, error });
  }
}

export interface Launcher extends Observable<LaunchState | undefined> {
  relaunch(): Promise<void>;
  /** Takes the screens down. `completeErase` follows once they, and the background work, have stopped. */
  beginErase(): Promise<void>;
  completeErase(): Promise<void>;
}

function createLauncher(adapters: Adapters): Launcher {
  const { getState, setState, subscribe } = createStore<LaunchState | undefined>(() => undefined);
  const relaunch = (): Promise<void> => launchApp(adapters, (state) => setState(state, true));
  void relaunch();
  return {
    getState,
    subscribe,
    relaunch,
    beginErase: async () =>
      setState({ status: 'erasing', preferences: (await openPreferences(adapters)).getState() }, true),
    completeErase: () => eraseStorage(adapters).finally(relaunch),
  };
}

const launchers = new WeakMap<Adapters, Launcher>();

/**
 * Launches a device once. Android mounts the app again when it recreates the activity, and a second set of services
 * would write to the ledger under a lock of its own. The state is undefined until there is something to show.
 */
export function getLauncher(adapters: Adapters): Launcher {
  const launcher = launchers.get(adapters) ?? createLauncher(adapters);
  launchers.set(adapters, launcher);
  return launcher;
}
