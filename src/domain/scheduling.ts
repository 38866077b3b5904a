const TIME_SLICE_MS = 25;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Returns a function to await inside a long loop. It yields to the UI thread once a time slice is used up. */
export function createYielder(): () => Promise<void> | undefined {
  let sliceStartTime = performance.now();
  async function yieldThread(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = performance.now();
  }
  return () => (performance.now() - sliceStartTime < TIME_SLICE_MS ? undefined : yieldThread());
}
