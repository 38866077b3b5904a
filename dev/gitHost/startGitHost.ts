import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, existsSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';

import { DEV_GIT_REPOSITORY_PATH, DEV_GIT_TOKEN } from './login';
import { GIT_ENVIRONMENT, type HostResponse, runHttpBackend } from './runHttpBackend';

/** The browser preview runs on another origin. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, Git-Protocol',
  'Access-Control-Max-Age': '600',
};

export type Access = 'none' | 'read' | 'write';

export interface Exchange {
  request: IncomingMessage;
  requestBody: Uint8Array;
  response: ServerResponse;
  /** Runs the request, with `body` as its body, and resolves to the response without sending it. */
  processRequest(body: Uint8Array): Promise<HostResponse>;
}

export interface GitHostOptions {
  /** Holds the bare repository, which is created if it is missing. */
  directory: string;
  /** The default is a free port. */
  port?: number;
  /** The default is the loopback address. */
  hostname?: string;
  /** The default gives write access to `DEV_GIT_TOKEN`, and none to anyone else. */
  getAccess?(token: string | undefined): Access;
  /** Replaces `completeExchange`, to inject faults. */
  handleExchange?(exchange: Exchange): Promise<void>;
}

export interface GitHost {
  /** The value for `insecureGitOrigins`. */
  origin: string;
  url: string;
  repositoryDirectory: string;
  stopHost(): Promise<void>;
}

export function buildTextResponse(statusCode: number, text: string, headers = {}): HostResponse {
  return { statusCode, headers: { 'Content-Type': 'text/plain', ...headers }, body: Buffer.from(text) };
}

export function sendResponse(response: ServerResponse, { statusCode, headers, body }: HostResponse): void {
  response.writeHead(statusCode, { ...CORS_HEADERS, ...headers, Connection: 'close' }).end(body);
}

export async function completeExchange({ requestBody, response, processRequest }: Exchange): Promise<void> {
  sendResponse(response, await processRequest(requestBody));
}

function getDefaultAccess(token: string | undefined): Access {
  return token === DEV_GIT_TOKEN ? 'write' : 'none';
}

/** The token is the password of HTTP Basic authentication. Any username is accepted. */
function findToken({ headers: { authorization } }: IncomingMessage): string | undefined {
  return authorization && Buffer.from(authorization.replace('Basic ', ''), 'base64').toString().replace(/^.*?:/, '');
}

function createBareRepository(directory: string): void {
  const args = ['init', '--quiet', '--bare', '--template=', '--initial-branch=main', directory];
  execFileSync('git', args, { env: GIT_ENVIRONMENT });
  appendFileSync(
    resolve(directory, 'config'),
    '[uploadpack]\n\tallowFilter = true\n[receive]\n\tfsckObjects = true\n\tautoGc = false\n',
  );
}

/** Serves one private repository over git's smart HTTP protocol. */
export async function startGitHost(options: GitHostOptions): Promise<GitHost> {
  const { port = 0, hostname = '127.0.0.1', getAccess = getDefaultAccess, handleExchange = completeExchange } = options;
  const repositoryDirectory = resolve(options.directory, DEV_GIT_REPOSITORY_PATH);
  if (!existsSync(repositoryDirectory)) createBareRepository(repositoryDirectory);

  async function processRequest(request: IncomingMessage, body: Uint8Array): Promise<HostResponse> {
    if (request.method === 'OPTIONS') return buildTextResponse(204, '');
    const access = getAccess(findToken(request));
    if (access === 'none') return buildTextResponse(401, 'Invalid token', { 'WWW-Authenticate': 'Basic realm="git"' });
    if (access === 'read' && request.url?.endsWith('git-receive-pack'))
      return buildTextResponse(403, 'Read-only token');
    return runHttpBackend(resolve(options.directory), request, body);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const requestBody = await readStream(request);
    await handleExchange({ request, requestBody, response, processRequest: (body) => processRequest(request, body) });
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) => response.destroy(error));
  });
  await once(server.listen(port, hostname), 'listening');
  const origin = `http://${hostname}:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    url: `${origin}/${DEV_GIT_REPOSITORY_PATH}`,
    repositoryDirectory,
    async stopHost() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
