import { useCallback, useEffect, useState } from 'react';

import { type Preferences, preferencesSchema } from '../domain/preferences/preferences';
import { type Progress, runInBackground } from '../domain/scheduling';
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

interface Launch {
  /** Undefined until there is something to show. */
  state: LaunchState | undefined;
  relaunch(): Promise<void>;
  eraseDevice(): Promise<void>;
}

export function useLaunch(adapters: Adapters): Launch {
  const [state, setState] = useState<LaunchState>();
  const relaunch = useCallback(() => launchApp(adapters, setState), [adapters]);
  useEffect(() => void relaunch(), [relaunch]);

  // An effect, so that the screens and the background work have stopped before their storage goes.
  const isErasing = state?.status === 'erasing';
  useEffect(() => {
    if (isErasing) runInBackground(eraseStorage(adapters).finally(relaunch));
  }, [adapters, isErasing, relaunch]);

  async function eraseDevice(): Promise<void> {
    setState({ status: 'erasing', preferences: (await openPreferences(adapters)).getState() });
  }

  return { state, relaunch, eraseDevice };
}
