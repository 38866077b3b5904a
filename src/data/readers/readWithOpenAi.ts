import { z } from 'zod';

import contract from '../../../server/src/counterfoil/reading/contract.json';
import { toJpegDataUri } from '../../domain/capture/encodeReceipt';
import type { AgentConnection } from '../../domain/capture/readerSettings';
import type { ReaderAnswer, ReadRequest } from '../../domain/capture/services';
import { AppError } from '../../domain/errors';
import { concatBytes, encodeText } from '../bytes';
import { CONTENT_TYPES, copyToArrayBuffer, parseAnswerBody, parseBody } from './readRequest';
import { sendAgentRequest } from './sendAgentRequest';

/** Reasoning tokens count against this limit too. */
const MAX_COMPLETION_TOKENS = 2_000;
const MULTIPART_BOUNDARY = 'counterfoil-7f3c9a1e5b8d4c62a0e4d1b97c35f8a6';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });
const transcriptionSchema = z.object({ text: z.string() });

/** React Native's FormData and Blob cannot hold bytes from memory. */
function buildTranscriptionForm(model: string, audio: Uint8Array): Uint8Array {
  const partPrefix = `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  return concatBytes([
    encodeText(`${partPrefix}"model"\r\n\r\n${model}\r\n`),
    encodeText(`${partPrefix}"response_format"\r\n\r\njson\r\n`),
    encodeText(`${partPrefix}"file"; filename="recording.m4a"\r\nContent-Type: ${CONTENT_TYPES.voice}\r\n\r\n`),
    audio,
    encodeText(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
  ]);
}

async function transcribeAudio(
  { endpoint, key, transcriptionModel }: AgentConnection,
  audio: Uint8Array,
  signal: AbortSignal,
): Promise<string> {
  if (!transcriptionModel) throw new AppError('capture.transcriptionModelRequired');
  const body = await sendAgentRequest(key, {
    method: 'POST',
    url: `${endpoint}/audio/transcriptions`,
    headers: { 'Content-Type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
    data: copyToArrayBuffer(buildTranscriptionForm(transcriptionModel, audio)),
    signal,
  });
  const transcript = parseBody(transcriptionSchema, body).text.trim();
  if (!transcript) throw new AppError('capture.noSpeech');
  return transcript;
}

async function buildContentPart(connection: AgentConnection, { input, signal }: ReadRequest): Promise<object> {
  switch (input.kind) {
    case 'photo':
      return { type: 'image_url', image_url: { url: toJpegDataUri(input.bytes), detail: 'high' } };
    case 'voice':
      return { type: 'text', text: await transcribeAudio(connection, input.bytes, signal) };
    case 'text':
      return { type: 'text', text: input.text };
  }
}

function buildSystemPrompt({ date, locale }: ReadRequest): string {
  const hints = contract.hintsTemplate.replace('{date}', date).replace('{locale}', locale);
  return [...contract.instructions, hints].join('\n');
}

function parseCompletion(body: unknown): ReaderAnswer {
  const [{ finish_reason: finishReason, message }] = parseBody(completionSchema, body).choices;
  if (message.refusal || finishReason === 'content_filter') throw new AppError('capture.refused');
  try {
    return parseAnswerBody(JSON.parse(message.content ?? ''));
  } catch {
    throw new AppError('capture.invalidAnswer');
  }
}

/** Reads the input with an OpenAI-compatible API, with the server's own prompt and response schema. */
export async function readWithOpenAi(connection: AgentConnection, request: ReadRequest): Promise<ReaderAnswer> {
  const body = await sendAgentRequest(connection.key, {
    method: 'POST',
    url: `${connection.endpoint}/chat/completions`,
    data: {
      model: connection.model,
      store: false,
      max_completion_tokens: MAX_COMPLETION_TOKENS,
      response_format: contract.responseFormat,
      messages: [
        { role: 'system', content: buildSystemPrompt(request) },
        { role: 'user', content: [await buildContentPart(connection, request)] },
      ],
    },
    signal: request.signal,
  });
  return parseCompletion(body);
}
