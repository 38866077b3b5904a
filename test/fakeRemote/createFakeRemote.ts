import type { IncomingMessage } from 'node:http';

import { DEV_GIT_TOKEN } from '../../dev/gitHost/login';
import { type Access, completeExchange, type GitHost, startGitHost } from '../../dev/gitHost/startGitHost';
import { fetchWithNodeHttp } from '../../dev/node/fetchWithNodeHttp';
import { createTemporaryDirectory } from '../utils/createTemporaryDirectory';
import { commitWithGit, runGit } from '../utils/git';
import type { Fault } from './faults';

/** `refs` is any advertisement; `fetch` and `push` are the requests that carry a pack. */
export type RequestKind = 'refs' | 'fetch' | 'push';

/** A bare repository behind real `git http-backend` on loopback. */
export interface FakeRemote extends GitHost {
  token: string;
  requests: { kind: RequestKind; isAuthenticated: boolean; byteCount: number }[];
  /** An undefined `token` sets what an anonymous request may do, so `read` makes the repository public. */
  setAccess(token: string | undefined, access: Access): void;
  /** Makes `fault` answer the next `requestCount` requests of `kind`. */
  injectFault(kind: RequestKind, fault: Fault, requestCount?: number): void;
  clearFaults(): void;
  /** Runs stock git in the bare repository. */
  runGit(...args: string[]): string;
  /** Lists the files of the branch `main` under `directory`. */
  listFiles(directory?: string): string[];
  readFile(path: string): string;
  /** Clones with stock git, and returns the working tree. */
  cloneRepository(): string;
  /** Commits and pushes to `main` with stock git. An undefined content deletes the file. */
  commitFiles(contentByPath: Parameters<typeof commitWithGit>[1]): void;
}

// Only the tests that render the app run under jest-expo.
if ('expo' in globalThis) globalThis.fetch = fetchWithNodeHttp;

const runningHosts = new Set<GitHost>();

afterAll(() => Promise.all([...runningHosts].map((host) => host.stopHost())));

function getRequestKind({ method, url }: IncomingMessage): RequestKind {
  if (method !== 'POST') return 'refs';
  return url?.endsWith('git-receive-pack') ? 'push' : 'fetch';
}

/** Starts an empty private remote, which stops after the last test of the file. */
export async function createFakeRemote(): Promise<FakeRemote> {
  const accessByToken = new Map<string | undefined, Access>([[DEV_GIT_TOKEN, 'write']]);
  const faults = new Map<RequestKind, { fault: Fault; remainingCount: number }>();
  const requests: FakeRemote['requests'] = [];
  const host = await startGitHost({
    directory: createTemporaryDirectory(),
    getAccess: (token) => accessByToken.get(token) ?? 'none',
    handleExchange(exchange) {
      const { request, requestBody } = exchange;
      const kind = getRequestKind(request);
      requests.push({ kind, isAuthenticated: 'authorization' in request.headers, byteCount: requestBody.length });
      const injection = faults.get(kind);
      return injection && injection.remainingCount-- > 0 ? injection.fault(exchange) : completeExchange(exchange);
    },
  });
  runningHosts.add(host);
  const runRemoteGit = (...args: string[]) => runGit(host.repositoryDirectory, ...args);

  function cloneRepository(): string {
    const directory = createTemporaryDirectory();
    runGit(directory, 'clone', '--quiet', host.repositoryDirectory, '.');
    return directory;
  }

  return {
    ...host,
    token: DEV_GIT_TOKEN,
    requests,
    cloneRepository,
    runGit: runRemoteGit,
    setAccess: (token, access) => void accessByToken.set(token, access),
    injectFault: (kind, fault, remainingCount = 1) => void faults.set(kind, { fault, remainingCount }),
    clearFaults: () => faults.clear(),
    listFiles: (directory = '.') =>
      runRemoteGit('ls-tree', '-r', '--name-only', 'main', directory).split('\n').filter(Boolean),
    readFile: (path) => runRemoteGit('show', `main:${path}`),
    commitFiles(contentByPath) {
      const directory = cloneRepository();
      commitWithGit(directory, contentByPath);
      runGit(directory, 'push', '--quiet', 'origin', 'HEAD:main');
    },
    stopHost() {
      runningHosts.delete(host);
      return host.stopHost();
    },
  };
}
