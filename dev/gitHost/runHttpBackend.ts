import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';

/** Keeps the developer's own git configuration out of the host. */
export const GIT_ENVIRONMENT = {
  NODE_ENV: process.env.NODE_ENV,
  PATH: process.env.PATH,
  GIT_CONFIG_GLOBAL: '/dev/null',
  GIT_CONFIG_NOSYSTEM: '1',
};

const HEADER_TERMINATOR = '\r\n\r\n';

export interface HostResponse {
  statusCode: number;
  headers: Record<string, string>;
  body: Uint8Array;
}

function parseCgiOutput(output: Buffer): HostResponse {
  const headerLength = output.indexOf(HEADER_TERMINATOR);
  const headerLines = output.toString('latin1', 0, headerLength).split('\r\n');
  const { Status: status = '200', ...headers } = Object.fromEntries(headerLines.map((line) => line.split(': ', 2)));
  return { statusCode: parseInt(status, 10), headers, body: output.subarray(headerLength + HEADER_TERMINATOR.length) };
}

/** Answers `request` with `git http-backend`, the CGI program of stock git, for the repositories in `directory`. */
export async function runHttpBackend(
  directory: string,
  request: IncomingMessage,
  body: Uint8Array,
): Promise<HostResponse> {
  const [path, query = ''] = (request.url ?? '').split('?');
  const backend = spawn('git', ['http-backend'], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: {
      ...GIT_ENVIRONMENT,
      CONTENT_LENGTH: String(body.length),
      CONTENT_TYPE: request.headers['content-type'],
      GIT_HTTP_EXPORT_ALL: '1',
      GIT_PROJECT_ROOT: directory,
      GIT_PROTOCOL: request.headers['git-protocol']?.toString(),
      HTTP_CONTENT_ENCODING: request.headers['content-encoding'],
      PATH_INFO: path,
      QUERY_STRING: query,
      REMOTE_USER: 'developer',
      REQUEST_METHOD: request.method,
    },
  });
  // The backend closes its input early when it refuses a request, and its output says why.
  backend.stdin.on('error', () => {}).end(body);
  const [output] = await Promise.all([readStream(backend.stdout), once(backend, 'close')]);
  return parseCgiOutput(output);
}
