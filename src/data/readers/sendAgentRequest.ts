import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { CaptureErrorReason } from '../../domain/capture/errorReasons';
import { AppError } from '../../domain/errors';

const MAX_RESPONSE_BYTE_COUNT = 256 * 1024;

type ErrorBody = { error?: { code?: unknown } } | null;

function classifyResponse({ status, data }: AxiosResponse<ErrorBody>): CaptureErrorReason {
  if (status < 400) return 'redirected';
  if (status === 401 || status === 403) return 'keyRejected';
  if (status === 404) return 'endpointNotFound';
  if (status === 402 || data?.error?.code === 'insufficient_quota') return 'creditExhausted';
  if (status === 422) return 'refused';
  return [408, 429, 502, 503, 504].includes(status) ? 'readerBusy' : 'agentFailed';
}

/** An axios error holds the request's headers, so it is never attached as a cause. */
function throwTransportError(error: unknown): never {
  const isOversized = axios.isAxiosError(error) && error.code === 'ERR_BAD_RESPONSE';
  throw new AppError(isOversized ? 'capture.invalidAnswer' : 'capture.unreachable');
}

/**
 * Sends `config` with `key` as its only credential, and resolves to the body of a 2xx response. An error holds only
 * the status, because providers quote the key in their messages.
 *
 * @throws AppError `capture.*`
 */
export async function sendAgentRequest(key: string, config: AxiosRequestConfig): Promise<unknown> {
  const response = await axios
    .request<ErrorBody>({
      ...config,
      headers: { ...config.headers, ...(key && { Authorization: `Bearer ${key}` }) },
      // XMLHttpRequest always follows a redirect, and React Native's Request drops axios's `maxRedirects`.
      adapter: 'fetch',
      fetchOptions: { redirect: 'manual' },
      maxContentLength: MAX_RESPONSE_BYTE_COUNT,
      validateStatus: null,
    })
    .catch(throwTransportError);
  if (response.status >= 200 && response.status < 300) return response.data;
  throw new AppError(`capture.${classifyResponse(response)}`, { status: response.status });
}
