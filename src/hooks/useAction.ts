import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

export interface Action<Arguments extends unknown[], Result> {
  /** Never rejects: resolves to undefined after a failure, and when an earlier call is still running. */
  run(...args: Arguments): Promise<Result | undefined>;
  isRunning: boolean;
  /** The value that the last call threw. */
  error: unknown;
  errorMessage: string | undefined;
  clearError(): void;
}

interface ActionOptions {
  /** With `inline`, the caller shows `errorMessage`. */
  errorDisplay?: 'toast' | 'inline';
}

/** Runs `perform` one call at a time, and reports its failure. */
export function useAction<Arguments extends unknown[], Result>(
  perform: (...args: Arguments) => Result | Promise<Result>,
  { errorDisplay = 'toast' }: ActionOptions = {},
): Action<Arguments, Result> {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();
  // Two taps in one event batch both see the old `isRunning`, so the lock is a ref.
  const isLockedRef = useRef(false);
  const performRef = useRef(perform);
  useLayoutEffect(() => {
    performRef.current = perform;
  });

  const run = useCallback(
    async (...args: Arguments) => {
      if (isLockedRef.current) return undefined;
      isLockedRef.current = true;
      setIsRunning(true);
      setError(undefined);
      try {
        return await performRef.current(...args);
      } catch (thrownError) {
        setError(thrownError);
        if (errorDisplay === 'toast') showToast({ message: getErrorMessage(thrownError), isError: true });
        return undefined;
      } finally {
        isLockedRef.current = false;
        setIsRunning(false);
      }
    },
    [errorDisplay, getErrorMessage, showToast],
  );
  const clearError = useCallback(() => setError(undefined), []);

  return { run, isRunning, error, errorMessage: error === undefined ? undefined : getErrorMessage(error), clearError };
}
