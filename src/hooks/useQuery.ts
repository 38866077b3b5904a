import { useMemo } from 'react';

import type { Services } from '../domain/services';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** Returns a value that changes whenever the ledger, the cached rates or the date do. */
export function useDataVersion(): string {
  const { ledger, rates, today } = useServices();
  return [useObservable(ledger).revision, useObservable(rates).revision, useObservable(today).date].join();
}

/**
 * Returns `query(services, input)`, and runs it again when the data changes. `query` is a module-level function, and
 * `input` is compared by its JSON.
 */
export function useQuery<Result>(query: (services: Services) => Result): Result;
export function useQuery<Input, Result>(query: (services: Services, input: Input) => Result, input: Input): Result;
export function useQuery(query: (services: Services, input: unknown) => unknown, input?: unknown): unknown {
  const services = useServices();
  const cacheKey = JSON.stringify([useDataVersion(), input]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `cacheKey` stands for `input` and for the stored data.
  return useMemo(() => query(services, input), [query, services, cacheKey]);
}
