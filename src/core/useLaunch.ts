import { useCallback, useEffect, useState } from 'react';

import { type Preferences, preferencesSchema } from '../domain/preferences/preferences';
import type { Progress } from '../domain/scheduling';
import type { Services } from '../domain/services';
import type { Adapters } from './adapters';
import { createServices } from './createServices';
import { openPreferences } from './storage';

/** A repair of fewer files ends behind the splash screen. */
const MIN_VISIBLE_REPAIR_COUNT = 200;

type LaunchState =
  | { status: 'repairing'; preferences: Preferences; progress: Progress }
  | { status: 'failed'; preferences: Preferences; error: unknown }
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

/** `state` is undefined until there is something to show. */
export function useLaunch(adapters: Adapters): { state: LaunchState | undefined; relaunch(): Promise<void> } {
  const [state, setState] = useState<LaunchState>();
  const relaunch = useCallback(() => launchApp(adapters, setState), [adapters]);
  useEffect(() => void relaunch(), [relaunch]);
  return { state, relaunch };
}
