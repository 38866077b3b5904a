import { type IncomingMessage, request as startRequest } from 'node:http';
import { Readable } from 'node:stream';

/**
 * The part of `fetch` that the git client uses, for the two places where Node's own is missing: jest-expo replaces it
 * with expo/fetch, which needs a phone, and `--jitless` disables the WebAssembly in it. It follows no redirect.
 */
export async function fetchWithNodeHttp(url: RequestInfo | URL, init: RequestInit = {}): Promise<Response> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = { method: init.method, headers: init.headers as Record<string, string> };
    const request = startRequest(String(url), options, resolve).on('error', reject);
    init.signal?.addEventListener('abort', () => request.destroy(new Error('The request was aborted')));
    request.end(init.body);
  });
  return {
    status: response.statusCode,
    statusText: response.statusMessage,
    headers: new Map(Object.entries(response.headers)),
    body: Readable.toWeb(response),
  } as unknown as Response;
}
