import { createBillingDevice } from '../../../../test/utils/billingDevices';
import { buildEntitlement } from '../../../../test/utils/billingServer';
import { installFakeTimers, waitUntil } from '../../../../test/utils/readerDevices';
import { FREE_ENTITLEMENT } from '../entitlement';
import { RETRY_INTERVAL_MS, watchEntitlement } from '../watchEntitlement';

const YEARLY_ENTITLEMENT = buildEntitlement({ plan: 'yearly' });

let stopWatching;

afterEach(() => stopWatching());

/** Resolves once the refreshes of the launch, and of a subscriber's socket connection, are done. */
async function startDevice(entitlement, { hasFakeTimers = false } = {}) {
  const device = await createBillingDevice(entitlement);
  if (hasFakeTimers) installFakeTimers();
  stopWatching = watchEntitlement(device.services);
  if (entitlement?.store) await waitUntil(() => device.server.listBodies('GET /entitlement').length === 3);
  await device.services.billing.syncPurchases();
  return device;
}

function waitForChange({ billing }) {
  return new Promise((resolve) => billing.onChange(resolve));
}

function returnToForeground({ lifecycle }) {
  lifecycle.setStatus('background');
  lifecycle.setStatus('active');
}

function reconnectNetwork({ network }) {
  network.setOnline(false);
  network.setOnline(true);
}

describe.each([
  ['foreground', returnToForeground],
  ['reconnect', reconnectNetwork],
  ['a silent push', ({ push }) => push.deliverPush()],
])('on %s', (_title, emitEvent) => {
  it('refreshes a registered install', async () => {
    const { adapters, services, server } = await startDevice(FREE_ENTITLEMENT);
    server.setEntitlement(YEARLY_ENTITLEMENT);

    emitEvent(adapters);

    expect(await waitForChange(services)).toEqual(YEARLY_ENTITLEMENT);
  });

  it('sends nothing for a user who has asked for nothing hosted', async () => {
    const { adapters, services, server } = await startDevice();

    await emitEvent(adapters);
    await services.billing.syncPurchases();

    expect(server.requests).toEqual([]);
    expect(server.listSocketTokens()).toEqual([]);
  });
});

it('refreshes at launch', async () => {
  const { services, server } = await createBillingDevice(FREE_ENTITLEMENT);
  server.setEntitlement(YEARLY_ENTITLEMENT);

  stopWatching = watchEntitlement(services);

  expect(await waitForChange(services)).toEqual(YEARLY_ENTITLEMENT);
});

it('redeems a purchase that the store delivers by itself', async () => {
  const { adapters, services } = await startDevice(FREE_ENTITLEMENT);

  await adapters.storeClient.emitState('monthly');

  expect(await waitForChange(services)).toMatchObject({ plan: 'monthly' });
});

it('retries a purchase that the server could not confirm', async () => {
  const { services, server } = await startDevice(FREE_ENTITLEMENT, { hasFakeTimers: true });
  const repairRoute = server.failRoute('POST /purchases', 503, 'store_unavailable');
  await services.billing.purchase('monthly');
  await services.billing.syncPurchases();
  repairRoute();

  jest.advanceTimersByTime(RETRY_INTERVAL_MS);

  expect(await waitForChange(services)).toMatchObject({ plan: 'monthly' });
});

it('expires the cached entitlement while the app stays open offline', async () => {
  const { adapters, services } = await startDevice(buildEntitlement(), { hasFakeTimers: true });
  adapters.network.setOnline(false);
  adapters.clock.setNow(new Date(2027, 1, 20));

  jest.advanceTimersByTime(RETRY_INTERVAL_MS);

  expect(await waitForChange(services)).toMatchObject({ plan: 'free', status: 'expired' });
});

it('registers each push token once', async () => {
  const { adapters, server } = await startDevice(buildEntitlement());
  const listRegistrations = () => server.listBodies('PUT /installs/me/push-token');

  for (const token of ['first', 'first', 'second']) adapters.push.setToken(token);
  await waitUntil(() => listRegistrations().at(-1)?.token === 'second');

  expect(listRegistrations()).toEqual([
    { platform: 'ios', token: 'first' },
    { platform: 'ios', token: 'second' },
  ]);
});

describe("a subscriber's socket", () => {
  it('closes in the background and opens again in the foreground', async () => {
    const { adapters, server } = await startDevice(buildEntitlement());

    adapters.lifecycle.setStatus('background');
    await waitUntil(() => server.listSocketTokens().length === 0);
    adapters.lifecycle.setStatus('active');
    await waitUntil(() => server.listSocketTokens().length > 0);

    expect(server.listSocketTokens()).toEqual(['install-token']);
  });

  it('catches up with a change that it missed while disconnected', async () => {
    const { services, server } = await startDevice(buildEntitlement());

    server.dropSockets();
    server.setEntitlement(YEARLY_ENTITLEMENT);

    expect(await waitForChange(services)).toEqual(YEARLY_ENTITLEMENT);
  });
});
