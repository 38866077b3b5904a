import fs from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

import { runExpoExport } from '../../../dev/commands/subprocesses';
import type { AddCleanup } from './cleanups';
import { listenOnFreePort, LOOPBACK_HOST } from './ports';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

/** Exports the dev entry for the web and serves the files. Resolves to their URL. */
export async function startPreview(addCleanup: AddCleanup): Promise<string> {
  const directory = await fs.mkdtemp(join(tmpdir(), 'counterfoil-preview-'));
  addCleanup(() => fs.rm(directory, { recursive: true, force: true }));
  await runExpoExport(['--platform', 'web', '--no-minify', '--output-dir', directory, 'dev']);

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const path = join(directory, pathname === '/' ? 'index.html' : pathname);
    const headers = {
      'Content-Type': CONTENT_TYPES[extname(path)] ?? 'application/octet-stream',
      // Chromium fails a load when two pages cache the large bundle at once.
      'Cache-Control': 'no-store',
    };
    fs.readFile(path).then(
      (content) => response.writeHead(200, headers).end(content),
      () => response.writeHead(404).end(),
    );
  });
  addCleanup(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${await listenOnFreePort(server)}`;
}
