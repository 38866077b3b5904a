import { Buffer } from 'buffer';

import { AppError } from '../errors';
import type { JpegOptions } from '../platform/media';
import type { Services } from '../services';

export const MAX_RECEIPT_BYTE_COUNT = 200_000;

/** Quality is lowered before size, because small print survives compression better than scaling. */
const ENCODING_STEPS: readonly JpegOptions[] = [
  { maxDimension: 1600, quality: 0.7 },
  { maxDimension: 1600, quality: 0.5 },
  { maxDimension: 1600, quality: 0.3 },
  { maxDimension: 1200, quality: 0.3 },
  { maxDimension: 720, quality: 0.3 },
];

const MARKERS = { startOfImage: 0xffd8, startOfScan: 0xffda, jfif: 0xffe0, adobe: 0xffee };

/** Application segments and comments, except the two that define how the colours are encoded. */
function isMetadataMarker(marker: number): boolean {
  return marker > MARKERS.jfif && marker !== MARKERS.adobe;
}

/** UIKit's JPEG encoder has no option to omit metadata, so the segments are removed here. */
function stripMetadata(jpeg: Uint8Array): Uint8Array {
  const bytes = Buffer.from(jpeg);
  if (bytes.readUInt16BE(0) !== MARKERS.startOfImage) throw new Error('jpeg has no start-of-image marker');
  let readOffset = 2;
  let writeOffset = 2;
  while (bytes.readUInt16BE(readOffset) !== MARKERS.startOfScan) {
    const endOffset = readOffset + 2 + bytes.readUInt16BE(readOffset + 2);
    if (!isMetadataMarker(bytes.readUInt16BE(readOffset))) {
      writeOffset += bytes.copy(bytes, writeOffset, readOffset, endOffset);
    }
    readOffset = endOffset;
  }
  const byteCount = writeOffset + bytes.copy(bytes, writeOffset, readOffset);
  return new Uint8Array(bytes.subarray(0, byteCount));
}

/**
 * Converts the temporary image at `uri` to a JPEG of at most `MAX_RECEIPT_BYTE_COUNT` bytes with no metadata, and
 * deletes the temporary image.
 *
 * @throws AppError `capture.imageUnreadable` or `capture.imageTooLarge`
 */
export async function encodeReceipt({ images }: Pick<Services, 'images'>, uri: string): Promise<Uint8Array> {
  try {
    for (const options of ENCODING_STEPS) {
      const receipt = stripMetadata(await images.encodeJpeg(uri, options));
      if (receipt.length <= MAX_RECEIPT_BYTE_COUNT) return receipt;
    }
  } catch (cause) {
    throw new AppError('capture.imageUnreadable', {}, { cause });
  } finally {
    await images.deleteImage(uri);
  }
  throw new AppError('capture.imageTooLarge', { limit: MAX_RECEIPT_BYTE_COUNT / 1000 });
}

export function toJpegDataUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
}
