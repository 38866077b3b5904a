import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export const SAMPLE_ANSWER = { amount: '-18.50', currency: 'EUR', payee: 'Café Lumière', date: '2027-01-18' };
export const SAMPLE_DESCRIPTION = {
  providerName: 'Acme AI',
  retentionDays: 30,
  inputKinds: ['photo', 'voice', 'text'],
};
export const INSTALL = { id: 'install-id-1', token: 'install-token-1' };

export interface ReceivedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** A string `body` is sent as it is, and any other as JSON. */
export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface ReaderServer {
  url: string;
  listRequests(path: string): ReceivedRequest[];
  setReply(path: string, reply: Reply): void;
  /** Holds every response at `path` until the returned function is called. */
  deferReply(path: string): (reply?: Reply) => void;
}

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

export function buildCompletion(message: object, finishReason = 'stop'): Reply {
  return { body: { choices: [{ finish_reason: finishReason, message: { role: 'assistant', ...message } }] } };
}

/** Starts a loopback server that is the Counterfoil server, an agent at `/agent`, and an OpenAI API at `/v1`. */
export async function startReaderServer(): Promise<ReaderServer> {
  const requests: ReceivedRequest[] = [];
  const replyByPath: Record<string, Reply | Promise<Reply>> = {
    '/installs': { status: 201, body: INSTALL },
    '/reader': { body: { type: 'provider', ...SAMPLE_DESCRIPTION } },
    '/read': { body: SAMPLE_ANSWER },
    '/agent': { body: SAMPLE_ANSWER },
    '/v1/chat/completions': buildCompletion({ content: JSON.stringify(SAMPLE_ANSWER) }),
    '/v1/audio/transcriptions': { body: { text: 'eighteen fifty at the café' } },
  };
  const server = createServer(async (request, response) => {
    const path = request.url ?? '';
    requests.push({ path, headers: request.headers, body: await buffer(request).catch(() => Buffer.alloc(0)) });
    const { status = 200, headers, body = {} } = (await replyByPath[path]) ?? { status: 404 };
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listRequests: (path) => requests.filter((request) => request.path === path),
    setReply(path, reply) {
      replyByPath[path] = reply;
    },
    deferReply(path) {
      const defaultReply = replyByPath[path];
      let resolveReply: (reply: Reply | Promise<Reply>) => void;
      replyByPath[path] = new Promise((resolve) => (resolveReply = resolve));
      return (reply) => resolveReply(reply ?? defaultReply);
    },
  };
}
