// The request that the Counterfoil server and an agent with the `counterfoil` protocol both receive.
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import contract from '../../../server/src/counterfoil/reading/contract.json';
import type { ReaderAnswer, ReadRequest } from '../../domain/capture/services';
import { AppError } from '../../domain/errors';

export const CONTENT_TYPES = { photo: 'image/jpeg', voice: 'audio/mp4', text: 'text/plain; charset=utf-8' };

const FIELD_NAMES = contract.responseFormat.json_schema.schema.required;

const answerSchema = z.record(z.string(), z.unknown()).refine((answer) => FIELD_NAMES.some((name) => name in answer));

/** axios sends the whole buffer under a typed array, whatever part of it the array views. */
export function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

export function buildReadRequest({ input, date, locale, signal }: ReadRequest): AxiosRequestConfig {
  return {
    method: 'POST',
    headers: { 'Content-Type': CONTENT_TYPES[input.kind], 'X-Client-Date': date, 'X-Client-Locale': locale },
    data: input.kind === 'text' ? input.text : copyToArrayBuffer(input.bytes),
    signal,
  };
}

/** @throws AppError `capture.invalidAnswer` if `body` does not match `schema`. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new AppError('capture.invalidAnswer');
  return result.data;
}

export function parseAnswerBody(body: unknown): ReaderAnswer {
  return parseBody(answerSchema, body);
}
