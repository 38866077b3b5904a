import { useState } from 'react';

import type { ProgressListener } from '../domain/scheduling';
import { type Action, useAction } from './useAction';

export interface ProgressAction<Arguments extends unknown[] = []> extends Action<Arguments, void> {
  /** From 0 to 1, or undefined before the first report. */
  fraction: number | undefined;
}

/** Like `useAction`, for long work. `perform` gets a progress listener before the arguments of `run`. */
export function useProgressAction<Arguments extends unknown[] = []>(
  perform: (onProgress: ProgressListener, ...args: Arguments) => Promise<void>,
  options?: Parameters<typeof useAction>[1],
): ProgressAction<Arguments> {
  const [fraction, setFraction] = useState<number>();
  const action = useAction((...args: Arguments) => {
    setFraction(undefined);
    return perform(({ completedCount, totalCount }) => setFraction(completedCount / totalCount), ...args);
  }, options);
  return { ...action, fraction };
}
