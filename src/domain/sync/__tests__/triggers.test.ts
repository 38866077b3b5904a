import { createConnectedDevice } from '../../../../test/fakeRemote/connectDevices';
import { createFakeRemote, type FakeRemote } from '../../../../test/fakeRemote/createFakeRemote';
import { runBeforeResponse } from '../../../../test/fakeRemote/faults';
import { getStatus } from '../../../../test/fakeRemote/householdRecords';
import type { TestDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction } from '../../../../test/utils/records';
import { startSync } from '../../../core/features/sync';
import { MIN_PUSH_INTERVAL_MS, PACKING_IDLE_DELAY_MS, REMOTE_CHECK_INTERVAL_MS } from '../triggers';

const setRealTimeout = setTimeout;

let remote: FakeRemote;
let device: TestDevice;
let stopSync: () => void;

/** Real time passes for the requests while fake time stands still. */
async function waitUntilIdle(): Promise<void> {
  do {
    await new Promise((resolve) => setRealTimeout(resolve, 20));
  } while (getStatus(device).isSyncing);
}

async function advanceTime(durationMs: number): Promise<void> {
  jest.advanceTimersByTime(durationMs);
  await waitUntilIdle();
}

async function saveTransactions(saveCount: number): Promise<void> {
  for (let index = 0; index < saveCount; index++) {
    await fileTransaction(device.services);
    await waitUntilIdle();
  }
}

beforeEach(async () => {
  remote = await createFakeRemote();
  device = await createConnectedDevice(remote);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  remote.requests.length = 0;
  stopSync = startSync(device.services);
  await waitUntilIdle();
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

describe('startSync', () => {
  it('syncs at launch', () => {
    expect(remote.requests).toHaveLength(1);
  });

  it('pushes the first commit at once', async () => {
    await saveTransactions(1);

    expect(remote.listFiles('transactions')).toHaveLength(1);
  });

  it('coalesces the commits that follow into one push', async () => {
    await saveTransactions(3);
    expect(getStatus(device)).toMatchObject({ state: 'pending', pendingCount: 2 });

    await advanceTime(MIN_PUSH_INTERVAL_MS);

    expect(getStatus(device).state).toBe('synced');
    expect(remote.requests.filter(({ kind }) => kind === 'push')).toHaveLength(2);
  });

  it('pushes a commit that was saved during a push', async () => {
    remote.injectFault(
      'push',
      runBeforeResponse(() => fileTransaction(device.services)),
    );
    await saveTransactions(1);

    await advanceTime(MIN_PUSH_INTERVAL_MS);

    expect(remote.listFiles('transactions')).toHaveLength(2);
  });

  it('pushes coalesced commits when the app goes to the background', async () => {
    await saveTransactions(2);

    device.adapters.lifecycle.setStatus('background');
    await waitUntilIdle();

    expect(remote.listFiles('transactions')).toHaveLength(2);
  });

  it('pushes three offline commits on reconnect', async () => {
    device.adapters.network.setOnline(false);
    await saveTransactions(3);
    expect(getStatus(device)).toMatchObject({ state: 'offline', pendingCount: 3 });

    device.adapters.network.setOnline(true);
    await waitUntilIdle();

    expect(getStatus(device).state).toBe('synced');
    expect(remote.listFiles('transactions')).toHaveLength(3);
  });

  it('checks the remote every minute', async () => {
    await advanceTime(REMOTE_CHECK_INTERVAL_MS);

    expect(remote.requests).toHaveLength(2);
  });

  it('checks nothing in the background, and syncs on foreground', async () => {
    device.adapters.lifecycle.setStatus('background');
    await advanceTime(REMOTE_CHECK_INTERVAL_MS);
    expect(remote.requests).toHaveLength(1);

    device.adapters.lifecycle.setStatus('active');
    await waitUntilIdle();

    expect(remote.requests).toHaveLength(2);
  });

  it('looks for loose objects only once the ledger is idle', async () => {
    const packLooseObjects = jest.spyOn(device.services.sync, 'packLooseObjects');
    await advanceTime(PACKING_IDLE_DELAY_MS / 2);
    await saveTransactions(1);
    await advanceTime(PACKING_IDLE_DELAY_MS / 2);
    expect(packLooseObjects).not.toHaveBeenCalled();

    await advanceTime(PACKING_IDLE_DELAY_MS / 2);

    expect(packLooseObjects).toHaveBeenCalledTimes(1);
  });

  it('does nothing once it is stopped', async () => {
    await saveTransactions(2);
    stopSync();
    remote.requests.length = 0;

    await advanceTime(REMOTE_CHECK_INTERVAL_MS);

    expect(remote.requests).toEqual([]);
  });
});
