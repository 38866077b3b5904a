import type { CaptureErrorReason } from '../../domain/capture/errorReasons';
import { readerDescriptionSchema } from '../../domain/capture/readerSettings';
import type { HostedReader } from '../../domain/capture/services';
import { AppError } from '../../domain/errors';
import { type ApiClient, ApiError, type ApiSchemas } from '../api/apiClient';
import { buildReadRequest, parseAnswerBody, parseBody } from './readRequest';

const REASON_BY_API_CODE: Record<string, CaptureErrorReason> = {
  offline: 'unreachable',
  timeout: 'unreachable',
  unreachable: 'unreachable',
  rate_limited: 'readerBusy',
  reader_busy: 'readerBusy',
  reader_timeout: 'readerBusy',
  reader_unavailable: 'readerBusy',
  reader_refused: 'refused',
  quota_exceeded: 'quotaExceeded',
  subscription_required: 'subscriptionRequired',
  no_speech: 'noSpeech',
  invalid_audio: 'inputRejected',
  invalid_image: 'inputRejected',
  invalid_text: 'inputRejected',
  payload_too_large: 'inputRejected',
  too_many_pixels: 'inputRejected',
  text_reader_not_configured: 'inputUnsupported',
  voice_reader_not_configured: 'inputUnsupported',
};

function throwCaptureError(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  throw new AppError(`capture.${REASON_BY_API_CODE[error.code] ?? 'readerFailed'}`, {}, { cause: error });
}

export function createHostedReader(api: ApiClient): HostedReader {
  return {
    fetchDescription: () =>
      api
        .sendRequest<ApiSchemas['ReaderDescription']>({ url: '/reader' })
        .then((body) => parseBody(readerDescriptionSchema, body), throwCaptureError),
    // `request.signal` carries the deadline, which is longer than the client's default timeout.
    readInput: (request) =>
      api
        .sendInstallRequest<ApiSchemas['DraftFields']>({ ...buildReadRequest(request), url: '/read', timeout: 0 })
        .then(parseAnswerBody, throwCaptureError),
  };
}
