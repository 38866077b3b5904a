// Writes git's pack format and version 2 of its index, as described in gitformat-pack(5). No object is a delta.
import { Buffer } from 'buffer';
import { buf as computeCrc32 } from 'crc-32';

import type { Cryptography } from '../../domain/platform/device';
import { createYielder } from '../../domain/scheduling';
import { concatBytes, encodeText, toBuffer } from '../bytes';
import { encodeStoredZlib } from './encodeStoredZlib';
import type { GitObject } from './objects';

const FORMAT_VERSION = 2;
const INDEX_SIGNATURE = 0xff744f63;
const SHA1_BYTE_COUNT = 20;
/** The object ids follow the signature, the version and the fan-out table, whose last entry is their count. */
const INDEX_IDS_OFFSET = (2 + 256) * 4;
const TYPE_CODES = { commit: 1, tree: 2, blob: 3, tag: 4 };

interface PackEntry {
  id: string;
  offset: number;
  crc32: number;
}

export interface Pack {
  name: string;
  packBytes: Uint8Array;
  indexBytes: Uint8Array;
}

function encodeIntegers(integers: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(integers.length * 4));
  integers.forEach((integer, index) => view.setUint32(index * 4, integer));
  return new Uint8Array(view.buffer);
}

/** The first byte holds the type and 4 bits of the size, each further byte 7 bits; a set top bit means "more". */
function encodeEntryHeader({ type, content }: GitObject): Uint8Array {
  const groups = [(TYPE_CODES[type] << 4) | (content.length & 0x0f)];
  for (let rest = content.length >>> 4; rest > 0; rest >>>= 7) groups.push(rest & 0x7f);
  return new Uint8Array(groups.map((group, index) => (index < groups.length - 1 ? group | 0x80 : group)));
}

function encodeIndex(entries: PackEntry[], packChecksum: Uint8Array): Uint8Array {
  const sortedEntries = [...entries].sort((left, right) => (left.id < right.id ? -1 : 1));
  const ids = Buffer.from(sortedEntries.map(({ id }) => id).join(''), 'hex');
  let entryCount = 0;
  const fanOutTable = Array.from({ length: 256 }, (_, firstByte) => {
    while (ids[entryCount * SHA1_BYTE_COUNT] === firstByte) entryCount++;
    return entryCount;
  });
  return concatBytes([
    encodeIntegers([INDEX_SIGNATURE, FORMAT_VERSION, ...fanOutTable]),
    ids,
    encodeIntegers(sortedEntries.map(({ crc32 }) => crc32)),
    encodeIntegers(sortedEntries.map(({ offset }) => offset)),
    packChecksum,
  ]);
}

export function listIndexedObjectIds(indexBytes: Uint8Array): string[] {
  const buffer = toBuffer(indexBytes);
  return Array.from({ length: buffer.readUInt32BE(INDEX_IDS_OFFSET - 4) }, (_, index) => {
    const offset = INDEX_IDS_OFFSET + index * SHA1_BYTE_COUNT;
    return buffer.toString('hex', offset, offset + SHA1_BYTE_COUNT);
  });
}

/** A pack and its index each end with the SHA-1 of their other bytes. */
export async function hasValidChecksum(cryptography: Cryptography, bytes: Uint8Array): Promise<boolean> {
  const checksum = await cryptography.computeSha1(bytes.subarray(0, -SHA1_BYTE_COUNT));
  return toBuffer(checksum).equals(toBuffer(bytes.subarray(-SHA1_BYTE_COUNT)));
}

export function getPackName(packBytes: Uint8Array): string {
  return `pack-${toBuffer(packBytes.subarray(-SHA1_BYTE_COUNT)).toString('hex')}`;
}

/** Uses zlib's stored blocks, since deflating without a JIT takes longer than the bytes that it saves. */
export async function encodePackBytes(
  cryptography: Cryptography,
  objects: readonly GitObject[],
  onEntry?: (id: string, offset: number, entryBytes: Uint8Array) => void,
): Promise<Uint8Array> {
  const yieldIfDue = createYielder();
  const header = concatBytes([encodeText('PACK'), encodeIntegers([FORMAT_VERSION, objects.length])]);
  const chunks = [header];
  let offset = header.length;
  for (const object of objects) {
    const chunk = concatBytes([encodeEntryHeader(object), encodeStoredZlib(object.content)]);
    chunks.push(chunk);
    onEntry?.(object.id, offset, chunk);
    offset += chunk.length;
    await yieldIfDue();
  }
  const packBody = concatBytes(chunks);
  return concatBytes([packBody, await cryptography.computeSha1(packBody)]);
}

/** Encodes a pack with its index, which a push does not need. */
export async function encodePack(cryptography: Cryptography, objects: readonly GitObject[]): Promise<Pack> {
  const entries: PackEntry[] = [];
  const packBytes = await encodePackBytes(cryptography, objects, (id, offset, entryBytes) => {
    entries.push({ id, offset, crc32: computeCrc32(entryBytes) });
  });
  const indexBody = encodeIndex(entries, packBytes.subarray(-SHA1_BYTE_COUNT));
  const indexBytes = concatBytes([indexBody, await cryptography.computeSha1(indexBody)]);
  return { name: getPackName(packBytes), packBytes, indexBytes };
}
