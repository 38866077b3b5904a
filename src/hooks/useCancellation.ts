import { useEffect, useRef } from 'react';

export interface Cancellation {
  /** Returns the signal of a new task. It is aborted by `cancelTask` and on unmount. */
  createSignal(): AbortSignal;
  cancelTask(): void;
}

export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
