export type AddCleanup = (cleanup: () => unknown) => void;

/** Runs `action`, then the cleanups that it added, last first. They also run after a failure, SIGINT or SIGTERM. */
export async function runWithCleanups(action: (addCleanup: AddCleanup) => Promise<void>): Promise<void> {
  const cleanups: (() => unknown)[] = [];
  let cleanupResult: Promise<void> | undefined;

  async function runCleanups(): Promise<void> {
    while (cleanups.length > 0) {
      try {
        await cleanups.pop()?.();
      } catch (error) {
        console.error(error);
      }
    }
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (cleanupResult ??= runCleanups()).then(() => process.exit(1)));
  }

  try {
    await action((cleanup) => cleanups.push(cleanup));
  } finally {
    await (cleanupResult ??= runCleanups());
  }
}
