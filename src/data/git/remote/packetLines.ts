// The pkt-line framing of git's protocols, as described in gitprotocol-common(5).
import { createSyncError } from '../../../domain/sync/syncErrors';
import { concatBytes, decodeText, encodeText } from '../../bytes';

const LENGTH_DIGIT_COUNT = 4;
const DATA_BAND = 1;
const PROGRESS_BAND = 2;
const ERROR_BAND = 3;

export const FLUSH_PACKET = '0000';
export const DELIMITER_PACKET = '0001';

export interface PacketStream {
  /** The bytes of side band 1. */
  data: Uint8Array;
  /** The text of the other side bands. */
  messages: string[];
  /** The packets outside any side band, without their final newline. */
  lines: string[];
}

export function encodePacketLine(text: string): string {
  const byteCount = LENGTH_DIGIT_COUNT + encodeText(text).length + 1;
  return `${byteCount.toString(16).padStart(LENGTH_DIGIT_COUNT, '0')}${text}\n`;
}

/** @throws AppError `sync.unreachable` if `bytes` ends inside a packet. */
export function decodePackets(bytes: Uint8Array): PacketStream {
  const dataChunks: Uint8Array[] = [];
  const messages: string[] = [];
  const lines: string[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const payloadOffset = offset + LENGTH_DIGIT_COUNT;
    const length = parseInt(decodeText(bytes.subarray(offset, payloadOffset)), 16);
    offset += Math.max(length, LENGTH_DIGIT_COUNT);
    if (Number.isNaN(length) || offset > bytes.length) throw createSyncError('unreachable', 'Truncated pkt-line');

    const payload = bytes.subarray(payloadOffset, offset);
    if (payload[0] === DATA_BAND) dataChunks.push(payload.subarray(1));
    else if (payload[0] === PROGRESS_BAND || payload[0] === ERROR_BAND) messages.push(decodeText(payload.subarray(1)));
    else if (payload.length > 0) lines.push(decodeText(payload).trimEnd());
  }
  return { data: concatBytes(dataChunks), messages, lines };
}
