import { useEffect, useState } from 'react';

import type { Services } from '../domain/services';
import { useServices } from './useServices';

/** Neither `result` nor `error` is set while the query runs. */
export interface AsyncQuery<Result> {
  result?: Result;
  error?: unknown;
  retry(): void;
}

/** Runs `query(services, input)` on mount, and again when `input` changes or on `retry`. */
export function useAsyncQuery<Input extends string | number | undefined, Result>(
  query: (services: Services, input: Input) => Promise<Result>,
  input: Input,
): AsyncQuery<Result> {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ key: string; result?: Result; error?: unknown }>();
  const key = `${attemptCount}:${input}`;

  useEffect(() => {
    let isCurrent = true;
    query(services, input).then(
      (result) => isCurrent && setOutcome({ key, result }),
      (error: unknown) => isCurrent && setOutcome({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [input, key, query, services]);

  return { ...(outcome?.key === key && outcome), retry: () => setAttemptCount(attemptCount + 1) };
}
