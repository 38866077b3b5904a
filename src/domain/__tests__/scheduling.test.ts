import { createYielder } from '../scheduling';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  delete globalThis.requestIdleCallback;
});

it('does not yield within a time slice', () => {
  expect(createYielder()()).toBeUndefined();
});

it("resumes while timers are paused, as they are in Android's background", async () => {
  globalThis.requestIdleCallback = (callback) => Promise.resolve().then(callback);
  const yieldIfDue = createYielder();
  jest.advanceTimersByTime(1000);

  await expect(yieldIfDue()).resolves.toBeUndefined();
});
