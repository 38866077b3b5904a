import { createBillingDevice } from '../../../../test/utils/billingDevices';
import { buildEntitlement } from '../../../../test/utils/billingServer';
import { launchDevice } from '../../../../test/utils/createTestDevice';
import { refreshCachedEntitlement } from '../../../core/features/plan';
import { FREE_ENTITLEMENT } from '../../../domain/plan/entitlement';

async function listPurchaseStates({ storeClient }) {
  return (await storeClient.listPurchases()).map(({ state }) => state);
}

describe('a purchase', () => {
  it("publishes the server's entitlement", async () => {
    const { services } = await createBillingDevice();
    const listener = jest.fn();
    services.billing.onChange(listener);

    await services.billing.purchase('monthly');

    expect(listener.mock.calls.map(([entitlement]) => entitlement)).toEqual([buildEntitlement()]);
  });

  it('is finished once the server has accepted it', async () => {
    const { services, server } = await createBillingDevice();

    await services.billing.purchase('monthly');

    expect(server.listBodies('POST /purchases')).toEqual([{ store: 'app_store', purchaseToken: 'signed-transaction' }]);
    expect(await listPurchaseStates(services)).toEqual(['finished']);
  });

  it('does not start while the server is unreachable', async () => {
    const { adapters, services } = await createBillingDevice();
    adapters.network.setOnline(false);

    await expect(services.billing.purchase('monthly')).rejects.toMatchObject({ code: 'plan.serverUnreachable' });

    expect(await listPurchaseStates(services)).toEqual([]);
  });

  it.each([
    ['cancelled', 'settled'],
    ['pending', 'pending'],
  ])('that is %s grants nothing', async (behavior, expectedStatus) => {
    const { adapters, services } = await createBillingDevice();
    adapters.storeClient.setBehavior(behavior);

    await services.billing.purchase('monthly');

    expect(services.billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    expect(services.billing.purchaseState.getState().status).toBe(expectedStatus);
  });

  it('is no longer pending once the store delivers it', async () => {
    const { adapters, services } = await createBillingDevice();
    adapters.storeClient.setBehavior('pending');
    await services.billing.purchase('monthly');
    await adapters.storeClient.emitState('monthly');

    await services.billing.syncPurchases();

    expect(services.billing.purchaseState.getState().status).toBe('settled');
  });

  it.each([
    [503, 'store_unavailable'],
    [409, 'purchase_pending'],
    [429, 'rate_limited'],
  ])('stays unfinished and unconfirmed after %d %s', async (status, code) => {
    const { services, server } = await createBillingDevice();
    server.failRoute('POST /purchases', status, code);

    await services.billing.purchase('monthly');

    expect(await listPurchaseStates(services)).toEqual(['unfinished']);
    expect(services.billing.purchaseState.getState().status).toBe('unconfirmed');
  });

  it.each([
    [422, 'purchase_invalid', 'plan.purchaseInvalid'],
    [503, 'store_not_configured', 'plan.storeNotConfigured'],
  ])('fails after %d %s', async (status, code, expectedCode) => {
    const { services, server } = await createBillingDevice();
    server.failRoute('POST /purchases', status, code);

    await expect(services.billing.purchase('monthly')).rejects.toMatchObject({ code: expectedCode });
  });

  it('is not posted again while the server knows it', async () => {
    const { services, server } = await createBillingDevice();
    await services.billing.purchase('monthly');

    await services.billing.syncPurchases();

    expect(server.listBodies('POST /purchases')).toHaveLength(1);
  });

  it('is linked again after the server has forgotten it', async () => {
    const { services, server } = await createBillingDevice();
    await services.billing.purchase('monthly');
    server.setEntitlement(FREE_ENTITLEMENT);

    await services.billing.syncPurchases();

    expect(services.billing.getEntitlement().plan).toBe('monthly');
  });
});

describe('restoring', () => {
  it('links an owned purchase to a new install', async () => {
    const { services } = await createBillingDevice();
    await services.billing.purchase('monthly');
    await services.entitlement.deleteServerData();

    await services.billing.restorePurchases();

    expect(services.billing.getEntitlement().plan).toBe('monthly');
  });

  it('reports an account with no purchase, without calling the server', async () => {
    const { services, server } = await createBillingDevice();

    await expect(services.billing.restorePurchases()).rejects.toMatchObject({ code: 'plan.nothingToRestore' });

    expect(server.requests).toEqual([]);
  });
});

describe('deleting the server data', () => {
  it('is the last request, although the store still owns a purchase', async () => {
    const { services, server } = await createBillingDevice();
    await services.billing.purchase('monthly');

    await Promise.all([services.entitlement.deleteServerData(), services.billing.syncPurchases()]);

    expect(server.requests.at(-1).route).toBe('DELETE /installs/me');
    expect(services.billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('fails offline, and keeps the plan', async () => {
    const { adapters, services } = await createBillingDevice(buildEntitlement());
    adapters.network.setOnline(false);

    await expect(services.entitlement.deleteServerData()).rejects.toMatchObject({ code: 'plan.serverUnreachable' });

    expect(services.billing.getEntitlement().plan).toBe('monthly');
  });
});

describe('the cached entitlement', () => {
  it('holds after a restart while the server fails', async () => {
    const { adapters, server } = await createBillingDevice(buildEntitlement());
    server.failRoute('GET /entitlement', 503, 'service_unavailable');
    const { services } = await launchDevice(adapters);

    await services.entitlement.refreshEntitlement();

    expect(services.billing.getEntitlement()).toEqual(buildEntitlement());
  });

  it('is not replaced by an answer that is no entitlement', async () => {
    const { services, server } = await createBillingDevice(buildEntitlement());
    server.setEntitlement('Sign in to use this Wi-Fi');

    await services.entitlement.refreshEntitlement();

    expect(services.billing.getEntitlement()).toEqual(buildEntitlement());
  });

  it("yields to the server's answer after expiresAt", async () => {
    const { adapters, services } = await createBillingDevice(buildEntitlement());
    adapters.clock.setNow(new Date(2027, 1, 19, 18));

    await services.entitlement.refreshEntitlement();

    expect(services.billing.getEntitlement().status).toBe('active');
  });

  it('is updated by a push while the app is closed', async () => {
    const { adapters, server } = await createBillingDevice(buildEntitlement());
    server.setEntitlement(buildEntitlement({ autoRenew: false }));

    await refreshCachedEntitlement(adapters);

    expect((await launchDevice(adapters)).services.billing.getEntitlement().autoRenew).toBe(false);
  });
});
