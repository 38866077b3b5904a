import type { AppError } from '../../../domain/errors';
import type { SyncErrorReason } from '../../../domain/sync/errorReasons';
import { createSyncError } from '../../../domain/sync/syncErrors';
import { decodeText, encodeText, toBuffer } from '../../bytes';
import { type HttpRequest, type HttpResponse, sendRequest } from './sendRequest';

const MAX_REDIRECT_COUNT = 3;

/** Any other status below 400, such as a captive portal's temporary redirect, is `notGitRepository`. */
const REASON_BY_STATUS: Record<number, SyncErrorReason> = {
  203: 'tokenRejected',
  301: 'redirected',
  308: 'redirected',
  401: 'tokenRejected',
  403: 'accessDenied',
  404: 'repositoryNotFound',
  408: 'timeout',
  410: 'repositoryNotFound',
  413: 'pushRefused',
  429: 'rateLimited',
  511: 'notGitRepository',
};

export type GitService = 'git-upload-pack' | 'git-receive-pack';

/** A repository behind git's smart HTTP protocol. */
export interface Endpoint {
  url: string;
  /** Undefined for an anonymous request. */
  credentials: { username: string; token: string } | undefined;
  signal?: AbortSignal;
}

function encodeCredentials({ credentials }: Endpoint): string | undefined {
  return credentials && toBuffer(encodeText(`${credentials.username}:${credentials.token}`)).toString('base64');
}

/** Builds the error for `hostMessage`, without the credentials that a host may have echoed in it. */
export function createHostError(endpoint: Endpoint, reason: SyncErrorReason, hostMessage: string): AppError {
  let message = hostMessage;
  for (const secret of [encodeCredentials(endpoint), endpoint.credentials?.token]) {
    if (secret) message = message.replaceAll(secret, '***');
  }
  return createSyncError(reason, message);
}

function getOrigin(url: string): string {
  return url.split('/', 3).join('/').toLowerCase();
}

function findSameOriginRedirect(url: string, { statusCode, headers: { location } }: HttpResponse): string | undefined {
  if (statusCode < 300 || statusCode >= 400 || !location) return undefined;
  const targetUrl = /^\/[^/\\]/.test(location) ? getOrigin(url) + location : location;
  return getOrigin(targetUrl) === getOrigin(url) ? targetUrl : undefined;
}

function getFailureReason(url: string, statusCode: number): SyncErrorReason {
  if (statusCode === 403 && url.endsWith('git-receive-pack')) return 'writeDenied';
  return REASON_BY_STATUS[statusCode] ?? (statusCode >= 400 ? 'hostError' : 'notGitRepository');
}

function describeResponse({ statusCode, statusMessage, headers, body }: HttpResponse): string {
  const contentType = headers['content-type'] ?? 'text/plain';
  const content = contentType.startsWith('text/plain') ? decodeText(body).trim() : contentType;
  const detail = headers.location?.replace(/[?#].*/, '') ?? content;
  return [`HTTP ${statusCode} ${statusMessage}`.trim(), detail].filter(Boolean).join(': ');
}

/**
 * Sends `request` with the endpoint's credentials, following redirects within its origin only.
 *
 * @throws AppError `sync.*` unless the response is a successful one of git's protocol.
 */
export async function requestEndpoint(endpoint: Endpoint, request: HttpRequest): Promise<HttpResponse> {
  const credentials = encodeCredentials(endpoint);
  const headers = { ...request.headers, ...(credentials && { Authorization: `Basic ${credentials}` }) };
  const sendToUrl = (url: string): Promise<HttpResponse> =>
    sendRequest({ url, headers, body: request.body, signal: endpoint.signal });

  let response = await sendToUrl(request.url);
  for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount++) {
    const targetUrl = findSameOriginRedirect(endpoint.url, response);
    if (!targetUrl) break;
    response = await sendToUrl(targetUrl);
  }
  const isGitResponse = response.headers['content-type']?.startsWith('application/x-git-');
  if (response.statusCode === 200 && isGitResponse) return response;
  throw createHostError(endpoint, getFailureReason(request.url, response.statusCode), describeResponse(response));
}

export async function callService(
  endpoint: Endpoint,
  service: GitService,
  body: Uint8Array,
  extraHeaders: Record<string, string> = {},
): Promise<Uint8Array> {
  const headers = {
    Accept: `application/x-${service}-result`,
    'Content-Type': `application/x-${service}-request`,
    ...extraHeaders,
  };
  return (await requestEndpoint(endpoint, { url: `${endpoint.url}/${service}`, headers, body })).body;
}
