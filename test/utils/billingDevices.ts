import type { Entitlement } from '../../src/domain/plan/entitlement';
import { type BillingServer, startBillingServer } from './billingServer';
import { createTestDevice, type TestDevice } from './createTestDevice';

const servers: BillingServer[] = [];

afterAll(() => Promise.all(servers.map((server) => server.closeServer())));

/** An online device with its own server. With `entitlement` it is registered, and has cached that entitlement. */
export async function createBillingDevice(entitlement?: Entitlement): Promise<TestDevice & { server: BillingServer }> {
  const server = await startBillingServer();
  servers.push(server);
  const device = await createTestDevice({ isOnline: true, serverUrl: server.url });
  if (entitlement) {
    server.setEntitlement(entitlement);
    await device.services.entitlement.refreshEntitlement();
  }
  return { ...device, server };
}
