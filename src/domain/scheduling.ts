import { Mutex } from 'async-mutex';

const TIME_SLICE_MS = 25;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Android runs no timer in the background, but does run idle callbacks. Node has only timers. */
function waitForNextTask(): Promise<unknown> {
  return new Promise((resolve) => {
    setTimeout(resolve, 0);
    globalThis.requestIdleCallback?.(resolve);
  });
}

/** Returns a function to await inside a long loop. It yields to the UI thread once a time slice is used up. */
export function createYielder(onYield?: () => void): () => Promise<void> | undefined {
  let sliceStartTime = performance.now();
  async function yieldThread(): Promise<void> {
    onYield?.();
    await waitForNextTask();
    sliceStartTime = performance.now();
  }
  return () => (performance.now() - sliceStartTime < TIME_SLICE_MS ? undefined : yieldThread());
}

/** Returns a listener for one phase of a task, which covers the shares `startShare` to `endShare` of the whole. */
export function scaleProgress(
  listener: ProgressListener | undefined,
  startShare: number,
  endShare: number,
): ProgressListener {
  return ({ completedCount, totalCount }) =>
    listener?.({
      completedCount: Math.round(totalCount * startShare + completedCount * (endShare - startShare)),
      totalCount,
    });
}

/** For work that nobody waits for, and that its next trigger repeats if it fails. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn('A background task failed', error));
}

/** Returns a trigger that runs `task` in the background, one run at a time. Triggers during a run cause one more. */
export function coalesceRuns(task: () => Promise<unknown>): () => void {
  const mutex = new Mutex();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    runInBackground(
      mutex.runExclusive(() => {
        isQueued = false;
        return task();
      }),
    );
  };
}
