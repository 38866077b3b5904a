import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { AppError } from '../../domain/errors';

const SAMPLE_BYTE_COUNT = 8192;

/** The detector is too slow for a whole file. It gets the part around the first byte that is not ASCII. */
function selectSample(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while ((bytes[index] ?? 0x80) < 0x80) index += 1;
  const startIndex = Math.max(0, index - SAMPLE_BYTE_COUNT / 2);
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
}

/** @throws AppError `statements.unknownEncoding` */
export function decodeStatement(bytes: Uint8Array): string {
  try {
    return new TextDecoder(detect(selectSample(bytes)) ?? undefined).decode(bytes);
  } catch (error) {
    throw new AppError('statements.unknownEncoding', {}, { cause: error });
  }
}
