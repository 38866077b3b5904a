import { type GitHttpResponse, request as requestWithFetch } from 'isomorphic-git/http/web';

import { AppError, getTechnicalMessage } from '../../../domain/errors';
import { createSyncError } from '../../../domain/sync/syncErrors';
import { concatBytes } from '../../bytes';

/** The longest time without a byte from the host. */
export const IDLE_TIMEOUT_MS = 30_000;
/** `fetch` reports no upload progress, so an upload gets the time that it takes at this rate. */
const MIN_UPLOAD_BYTES_PER_MS = 20;
/** A response is held in memory several times over while its pack is indexed. */
const MAX_RESPONSE_MEGABYTE_COUNT = 40;

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  /** A request with a body is a POST. */
  body?: Uint8Array;
  signal?: AbortSignal;
}

export interface HttpResponse extends Pick<GitHttpResponse, 'statusCode' | 'statusMessage'> {
  headers: Record<string, string>;
  body: Uint8Array;
}

export async function* toByteStream(bytes: Uint8Array): AsyncIterableIterator<Uint8Array> {
  yield bytes;
}

async function readBody({ body }: GitHttpResponse, onChunk: () => void): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    onChunk();
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_MEGABYTE_COUNT * 1_000_000) {
      throw new AppError('sync.downloadTooLarge', { limit: MAX_RESPONSE_MEGABYTE_COUNT });
    }
  }
  return concatBytes(chunks);
}

/**
 * Sends one request and reads the whole response, whatever its status. It follows no redirect, so that the platform
 * never decides where the Authorization header goes, and it sends no cookie, so that an anonymous request is one.
 *
 * @throws AppError `sync.cancelled`, `sync.timeout`, `sync.unreachable` or `sync.downloadTooLarge`
 */
export async function sendRequest({ url, headers, body, signal }: HttpRequest): Promise<HttpResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS + (body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS);

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  }

  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await requestWithFetch({
      url,
      headers,
      method: body ? 'POST' : 'GET',
      body: body && toByteStream(body),
      signal: controller.signal,
      fetchOptions: { redirect: 'manual', credentials: 'omit' },
    });
    return { ...response, headers: response.headers ?? {}, body: await readBody(response, restartTimer) };
  } catch (error) {
    if (signal?.aborted) throw new AppError('sync.cancelled');
    if (controller.signal.aborted) throw createSyncError('timeout', `No response for ${IDLE_TIMEOUT_MS / 1000} s`);
    abortRequest();
    throw error instanceof AppError ? error : createSyncError('unreachable', getTechnicalMessage(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
