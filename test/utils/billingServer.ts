import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Server as SocketServer } from 'socket.io';

import { type Entitlement, FREE_ENTITLEMENT } from '../../src/domain/plan/entitlement';
import { PRODUCT_IDS } from '../../src/domain/plan/products';

type Reply = [status: number, body?: unknown];

export interface BillingServer {
  url: string;
  /** Each request's route, as in `GET /entitlement`, and its JSON body. */
  requests: { route: string; body: unknown }[];
  listBodies(route: string): unknown[];
  setEntitlement(entitlement: Entitlement): void;
  emitChange(): void;
  /** Makes `route` fail until the returned function is called. */
  failRoute(route: string, status: number, code: string): () => void;
  listSocketTokens(): string[];
  /** Closes each socket's transport, as a restart of the server does. */
  dropSockets(): void;
  closeServer(): Promise<void>;
}

/** A monthly plan that renews at noon, local time, on 19 February 2027. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    ...FREE_ENTITLEMENT,
    plan: 'monthly',
    expiresAt: new Date(2027, 1, 19, 12).toISOString(),
    autoRenew: true,
    store: 'app_store',
    productId: PRODUCT_IDS.monthly,
    ...overrides,
  };
}

/** Starts a loopback server that holds one install's entitlement in memory, and accepts every purchase. */
export async function startBillingServer(): Promise<BillingServer> {
  const requests: BillingServer['requests'] = [];
  const failureByRoute = new Map<string, Reply>();
  let entitlement = FREE_ENTITLEMENT;

  const handlerByRoute: Record<string, () => Reply> = {
    'POST /installs': () => [201, { id: 'install-id', token: 'install-token' }],
    'DELETE /installs/me': () => [204],
    'PUT /installs/me/push-token': () => [204],
    'GET /entitlement': () => [200, entitlement],
    'POST /dev/store/purchases': () => [200, { store: 'app_store', purchaseToken: 'signed-transaction' }],
    'POST /purchases'() {
      entitlement = buildEntitlement();
      return [200, entitlement];
    },
  };
  const httpServer = createServer(async (request, response) => {
    const route = `${request.method} ${request.url}`;
    requests.push({ route, body: JSON.parse((await text(request)) || 'null') });
    const [status, body] = failureByRoute.get(route) ?? handlerByRoute[route]?.() ?? [404];
    response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' }).end(JSON.stringify(body));
  });
  const socketServer = new SocketServer(httpServer, { transports: ['websocket'] });
  const listSockets = () => [...socketServer.sockets.sockets.values()];
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    requests,
    listBodies: (route) => requests.filter((request) => request.route === route).map(({ body }) => body),
    setEntitlement(newEntitlement) {
      entitlement = newEntitlement;
    },
    emitChange: () => socketServer.emit('entitlement_changed'),
    failRoute(route, status, code) {
      failureByRoute.set(route, [status, { code }]);
      return () => failureByRoute.delete(route);
    },
    listSocketTokens: () => listSockets().map(({ handshake }) => handshake.auth.token),
    dropSockets: () => listSockets().forEach((socket) => socket.conn.close()),
    closeServer: () => socketServer.close(),
  };
}
