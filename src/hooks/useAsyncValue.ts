import { useEffect, useEffectEvent, useState } from 'react';

export interface AsyncValue<Value> {
  /** The last outcome stays while a new `cacheKey` is loading. */
  value?: Value;
  error?: unknown;
  /** Clears the last outcome, and loads again. */
  reloadValue(): void;
}

/** Calls `loadValue` on mount and whenever `cacheKey` changes. The result of a superseded call is ignored. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>, cacheKey: string): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<{ value?: Value; error?: unknown }>({});
  const [reloadCount, setReloadCount] = useState(0);
  const startLoad = useEffectEvent(loadValue);

  useEffect(() => {
    let isCurrent = true;
    startLoad().then(
      (value) => isCurrent && setOutcome({ value }),
      (error: unknown) => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [cacheKey, reloadCount]);

  function reloadValue(): void {
    setOutcome({});
    setReloadCount((count) => count + 1);
  }

  return { ...outcome, reloadValue };
}
