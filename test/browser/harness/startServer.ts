import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { SERVER_DIRECTORY } from '../../../dev/commands/prerequisites';
import { MANAGE_ARGUMENTS, runProgram } from '../../../dev/commands/subprocesses';
import type { AddCleanup } from './cleanups';
import { findFreePort, LOOPBACK_HOST } from './ports';

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

/** Keeps the host and the role of DATABASE_URL, and replaces its database. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** The data is thrown away, so nothing needs a graceful shutdown. */
async function killProcessGroup(child: ChildProcess): Promise<void> {
  if (!child.pid || !isRunning(child)) return;
  process.kill(-child.pid, 'SIGKILL');
  await once(child, 'exit');
}

async function isHealthy(serverUrl: string): Promise<boolean> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  const response = await fetch(`${serverUrl}/health`, { signal }).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts the dev server and its worker on a free port, with their own database and Redis keys. Resolves to the URL. */
export async function startServer(addCleanup: AddCleanup): Promise<string> {
  const name = `counterfoil_browser_${randomBytes(4).toString('hex')}`;
  const port = await findFreePort();
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(name),
      REDIS_KEY_PREFIX: name,
      SERVER_HOST: LOOPBACK_HOST,
      SERVER_PORT: String(port),
    },
  };

  await runProgram('poetry', [...MANAGE_ARGUMENTS, 'migrate'], options);
  addCleanup(() => runProgram('poetry', ['run', 'python', '../dev/server/drop_data.py'], options));

  let output = '';
  const children = ['serve', 'worker'].map((command) => {
    const child = spawn('poetry', [...MANAGE_ARGUMENTS, command], { ...options, detached: true });
    addCleanup(() => killProcessGroup(child));
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    return child;
  });

  const serverUrl = `http://${LOOPBACK_HOST}:${port}`;
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(serverUrl))) {
    if (!children.every(isRunning) || Date.now() > deadline) throw new Error(`The server did not start:\n${output}`);
    await delay(POLL_INTERVAL_MS);
  }
  return serverUrl;
}
