import { DEV_GIT_REPOSITORY_PATH } from '../../../../dev/gitHost/login';
import {
  connectDevice,
  createConnectedDevice,
  createHousehold,
  syncDevices,
} from '../../../../test/fakeRemote/connectDevices';
import { createFakeRemote, type RequestKind } from '../../../../test/fakeRemote/createFakeRemote';
import {
  cutRequest,
  cutResponse,
  dropResponse,
  type Fault,
  replaceResponseBody,
  respondWithStatus,
  runBeforeResponse,
  showCaptivePortal,
  stallResponse,
  truncateResponse,
} from '../../../../test/fakeRemote/faults';
import { expectConvergence, getStatus, listPayees, removeRecord } from '../../../../test/fakeRemote/householdRecords';
import { createTestDevice, launchDevice } from '../../../../test/utils/createTestDevice';
import { fileTransaction } from '../../../../test/utils/records';
import { findGitMessage } from '../../../domain/sync/syncErrors';
import { IDLE_TIMEOUT_MS } from '../../git/remote/sendRequest';

const corruptPack = replaceResponseBody((body) =>
  body.map((byte, index) => (index === body.length - 60 ? ~byte : byte)),
);
const keepOnlyServiceLine = replaceResponseBody(() => Buffer.from('001e# service=git-upload-pack\n0000'));
const redirectToPortal = respondWithStatus(302, '', { Location: 'http://portal.invalid/' });

/** Ben's device has one commit to fetch and one to push. */
async function createDivergedHousehold() {
  const household = await createHousehold();
  await fileTransaction(household.first.services, { payee: 'Baker' });
  await syncDevices(household.first);
  const { id } = await fileTransaction(household.second.services, { payee: 'Grocer' });
  return { ...household, id };
}

afterEach(() => void jest.useRealTimers());

describe('a sync', () => {
  it.each<[string, RequestKind, Fault, string, string]>([
    ['a cut connection', 'fetch', cutResponse, 'offline', 'unreachable'],
    ['a cut connection', 'push', cutRequest, 'offline', 'unreachable'],
    ['a lost response', 'push', dropResponse, 'offline', 'unreachable'],
    ['a truncated body', 'refs', keepOnlyServiceLine, 'offline', 'unreachable'],
    ['a truncated body', 'fetch', truncateResponse, 'offline', 'unreachable'],
    ['a corrupt pack', 'fetch', corruptPack, 'offline', 'unreachable'],
    ['a captive portal', 'refs', showCaptivePortal, 'offline', 'notGitRepository'],
    ['a captive portal', 'push', showCaptivePortal, 'offline', 'notGitRepository'],
    ['a redirect to a portal', 'refs', redirectToPortal, 'offline', 'notGitRepository'],
    ['401', 'refs', respondWithStatus(401), 'error', 'tokenRejected'],
    ['403', 'refs', respondWithStatus(403), 'error', 'accessDenied'],
    ['403', 'push', respondWithStatus(403), 'error', 'writeDenied'],
    ['404', 'refs', respondWithStatus(404), 'error', 'repositoryNotFound'],
    ['429', 'push', respondWithStatus(429), 'error', 'rateLimited'],
    ['500', 'fetch', respondWithStatus(500), 'error', 'hostError'],
  ])('loses and doubles nothing after %s in the %s request', async (_, kind, fault, state, reason) => {
    const { remote, first, second } = await createDivergedHousehold();
    remote.injectFault(kind, fault);

    await second.services.sync.syncNow();
    expect(getStatus(second)).toMatchObject({ state, pendingCount: 1, error: { code: `sync.${reason}` } });
    await syncDevices(second, first);

    expect(listPayees(first)).toEqual(['Baker', 'Grocer']);
    expect(remote.runGit('rev-list', '--count', 'main')).toBe('3');
    expectConvergence(remote, first, second);
  });

  it.each<[string, Fault]>([
    ['before the response', async () => {}],
    ['inside the response', stallResponse],
  ])('times out when the host stalls %s', async (_, fault) => {
    const { remote, second } = await createDivergedHousehold();
    const { setInterval: setRealInterval, clearInterval: clearRealInterval } = globalThis;
    let timer: ReturnType<typeof setInterval> | undefined;
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    remote.injectFault('fetch', async (exchange) => {
      await fault(exchange);
      timer = setRealInterval(() => jest.advanceTimersByTime(IDLE_TIMEOUT_MS), 50);
    });

    await second.services.sync.syncNow();
    clearRealInterval(timer);

    expect(getStatus(second)).toMatchObject({ state: 'offline', pendingCount: 1, error: { code: 'sync.timeout' } });
  });

  it('does not bring back a record that was deleted after a lost push response', async () => {
    const { remote, first, second, id } = await createDivergedHousehold();
    remote.injectFault('push', dropResponse);
    await second.services.sync.syncNow();
    await removeRecord(second, 'transaction', id);
    await fileTransaction(first.services, { payee: 'Chemist' });

    await syncDevices(first, second);

    expect(listPayees(second)).toEqual(['Baker', 'Chemist']);
  });

  it('finds its own commits after the response to the push that created the branch was lost', async () => {
    const remote = await createFakeRemote();
    const first = await createTestDevice();
    const { id } = await fileTransaction(first.services);
    remote.injectFault('push', dropResponse);
    await connectDevice(first, remote);
    await removeRecord(first, 'transaction', id);
    const second = await createConnectedDevice(remote);
    await fileTransaction(second.services, { payee: 'Chemist' });

    await syncDevices(second, first);

    expect(listPayees(first)).toEqual(['Chemist']);
  });

  it('retries after another device wins a push race', async () => {
    const { remote, first, second } = await createDivergedHousehold();
    await fileTransaction(first.services, { payee: 'Chemist' });
    remote.injectFault(
      'push',
      runBeforeResponse(() => syncDevices(first)),
    );

    await syncDevices(second);

    expect(listPayees(second)).toEqual(['Baker', 'Chemist', 'Grocer']);
    expectConvergence(remote, second);
  });

  it('stops retrying when it loses every race', async () => {
    const { remote, second } = await createDivergedHousehold();
    const pushFirst = () => remote.commitFiles({ 'counter.txt': String(remote.requests.length) });
    remote.injectFault('push', runBeforeResponse(pushFirst), Infinity);

    await second.services.sync.syncNow();

    expect(getStatus(second)).toMatchObject({ pendingCount: 1, error: { code: 'sync.pushRace' } });
  });

  it('reports why the host refused a push', async () => {
    const { remote, second } = await createDivergedHousehold();
    remote.runGit('config', 'receive.hideRefs', 'refs/heads/main');

    await second.services.sync.syncNow();

    expect(getStatus(second)).toMatchObject({ state: 'error', error: { code: 'sync.pushRefused' } });
    expect(findGitMessage(getStatus(second).error)).toBe('ng refs/heads/main deny updating a hidden ref');
  });

  it.each(['refs', 'fetch', 'push'] as const)('keeps a save that is made during the %s request', async (kind) => {
    const { remote, first, second } = await createDivergedHousehold();
    remote.injectFault(
      kind,
      runBeforeResponse(() => fileTransaction(second.services, { payee: 'Chemist' })),
    );

    await syncDevices(second);
    expect(getStatus(second).pendingCount).toBe(kind === 'push' ? 1 : 0);
    await syncDevices(second, first);

    expect(listPayees(first)).toEqual(['Baker', 'Chemist', 'Grocer']);
  });

  it('sends no request while the device is offline', async () => {
    const { remote, second } = await createDivergedHousehold();
    second.adapters.network.setOnline(false);
    remote.requests.length = 0;

    await second.services.sync.syncNow();

    expect(remote.requests).toEqual([]);
  });
});

describe('privacy', () => {
  it('pushes nothing after a launch if the repository became public', async () => {
    const { remote, second } = await createDivergedHousehold();
    remote.setAccess(undefined, 'read');

    const restarted = await launchDevice(second.adapters);
    await restarted.services.sync.syncNow();

    expect(getStatus(restarted)).toMatchObject({ state: 'error', error: { code: 'sync.repositoryPublic' } });
    expect(remote.listFiles('transactions')).toHaveLength(1);
  });

  it.each([301, 302, 307, 308])('does not follow a %d redirect to another origin', async (statusCode) => {
    const { remote, first } = await createHousehold();
    const otherRemote = await createFakeRemote();
    const headers = { Location: `${otherRemote.url}/info/refs?service=git-upload-pack` };
    remote.injectFault('refs', respondWithStatus(statusCode, '', headers));

    await first.services.sync.syncNow();

    expect(findGitMessage(getStatus(first).error)).toContain(otherRemote.url);
    expect(otherRemote.requests).toEqual([]);
  });

  it('follows a redirect within the origin', async () => {
    const { remote, second } = await createDivergedHousehold();
    remote.injectFault(
      'push',
      respondWithStatus(301, '', { Location: `/${DEV_GIT_REPOSITORY_PATH}/git-receive-pack` }),
    );

    await syncDevices(second);

    expect(remote.listFiles('transactions')).toHaveLength(2);
  });

  it('removes a token that the host echoes from the error', async () => {
    const { remote, first } = await createHousehold();
    remote.injectFault('refs', respondWithStatus(401, `Bad token ${remote.token}`));

    await first.services.sync.syncNow();

    expect(findGitMessage(getStatus(first).error)).toBe('HTTP 401 Unauthorized: Bad token ***');
  });
});
