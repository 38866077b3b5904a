// Reads a zip's central directory, as described in PKWARE's APPNOTE.TXT. fflate's own readers check no CRC-32, and
// either unpack every entry at once or cut an entry to its stated size without an error.
import type { Buffer } from 'buffer';
import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { assertBackupSize, assertEntryCount, assertEntrySize } from '../../domain/backup/limits';
import type { ArchiveEntry } from '../../domain/backup/services';
import { AppError } from '../../domain/errors';
import { createYielder } from '../../domain/scheduling';
import { toBuffer } from '../bytes';
import { DEFLATE_METHOD } from './zipWriter';

const STORED_METHOD = 0;
const ENCRYPTED_FLAG = 1;
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_BYTE_COUNT = 46;
const LOCAL_HEADER_BYTE_COUNT = 30;
const END_SIGNATURE = 0x06054b50;
const END_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
/** Deflate expands at most 1,032 times, so one chunk cannot run far past an entry's stated size. */
const INFLATE_CHUNK_BYTE_COUNT = 8_192;

interface EntryHeader {
  path: string;
  method: number;
  crc32: number;
  byteCount: number;
  packedByteCount: number;
  localOffset: number;
  nextOffset: number;
}

function readUint64(zip: Buffer, offset: number): number {
  return zip.readUInt32LE(offset) + zip.readUInt32LE(offset + 4) * 2 ** 32;
}

function findDirectory(zip: Buffer): { entryCount: number; offset: number } {
  const lastOffset = zip.length - END_BYTE_COUNT;
  let endOffset = lastOffset;
  while (zip.readUInt32LE(endOffset) !== END_SIGNATURE) {
    if (--endOffset < lastOffset - MAX_COMMENT_BYTE_COUNT) throw new Error('The end record is missing');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTE_COUNT;
  if (locatorOffset < 0 || zip.readUInt32LE(locatorOffset) !== ZIP64_LOCATOR_SIGNATURE) {
    return { entryCount: zip.readUInt16LE(endOffset + 10), offset: zip.readUInt32LE(endOffset + 16) };
  }
  const zip64EndOffset = readUint64(zip, locatorOffset + 8);
  return { entryCount: readUint64(zip, zip64EndOffset + 32), offset: readUint64(zip, zip64EndOffset + 48) };
}

/** Replaces each placeholder in `values` with the next number of the ZIP64 extra field. */
function resolveZip64Values(zip: Buffer, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  let fieldOffset = extraOffset;
  while (zip.readUInt16LE(fieldOffset) !== ZIP64_EXTRA_ID) fieldOffset += 4 + zip.readUInt16LE(fieldOffset + 2);
  let index = 0;
  return values.map((value) => (value === ZIP64_PLACEHOLDER ? readUint64(zip, fieldOffset + 4 + 8 * index++) : value));
}

function readHeader(zip: Buffer, offset: number): EntryHeader {
  const method = zip.readUInt16LE(offset + 10);
  if (zip.readUInt16LE(offset + 8) & ENCRYPTED_FLAG || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new AppError('backup.unsupportedZip');
  }
  const nameOffset = offset + HEADER_BYTE_COUNT;
  const extraOffset = nameOffset + zip.readUInt16LE(offset + 28);
  const values = [24, 20, 42].map((fieldOffset) => zip.readUInt32LE(offset + fieldOffset));
  const [byteCount = 0, packedByteCount = 0, localOffset = 0] = resolveZip64Values(zip, extraOffset, values);
  return {
    // Windows PowerShell separates directories with a backslash.
    path: zip.toString('utf8', nameOffset, extraOffset).replace(/\\/g, '/'),
    method,
    crc32: zip.readInt32LE(offset + 16),
    byteCount,
    packedByteCount,
    localOffset,
    nextOffset: extraOffset + zip.readUInt16LE(offset + 30) + zip.readUInt16LE(offset + 32),
  };
}

async function inflateBytes(packedBytes: Uint8Array, maxByteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(maxByteCount);
  let byteCount = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, byteCount); // Throws a RangeError past `maxByteCount`.
    byteCount += chunk.length;
  });
  const yieldIfDue = createYielder();
  for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
    const endOffset = offset + INFLATE_CHUNK_BYTE_COUNT;
    inflate.push(packedBytes.subarray(offset, endOffset), endOffset >= packedBytes.length);
    await yieldIfDue();
  }
  return bytes.subarray(0, byteCount);
}

async function readContent(zip: Buffer, header: EntryHeader): Promise<Uint8Array> {
  const { path, method, crc32, byteCount, packedByteCount, localOffset } = header;
  try {
    const offset =
      localOffset + LOCAL_HEADER_BYTE_COUNT + zip.readUInt16LE(localOffset + 26) + zip.readUInt16LE(localOffset + 28);
    const packedBytes = zip.subarray(offset, offset + packedByteCount);
    const bytes = method === STORED_METHOD ? packedBytes : await inflateBytes(packedBytes, byteCount);
    if (bytes.length !== byteCount || computeCrc32(bytes) !== crc32) throw new Error('Size or CRC-32 mismatch');
    return bytes;
  } catch (cause) {
    throw new AppError('backup.damagedEntry', { path }, { cause });
  }
}

async function listHeaders(zip: Buffer): Promise<EntryHeader[]> {
  const directory = findDirectory(zip);
  assertEntryCount(directory.entryCount);
  const headers: EntryHeader[] = [];
  const yieldIfDue = createYielder();
  let totalByteCount = 0;
  // Not bounded by `entryCount`, which writers without ZIP64 let overflow.
  for (let { offset } = directory; zip.readUInt32LE(offset) === HEADER_SIGNATURE;) {
    const header = readHeader(zip, offset);
    offset = header.nextOffset;
    totalByteCount += Math.max(header.byteCount, header.packedByteCount);
    assertEntryCount(headers.push(header));
    assertEntrySize(header.path, header.byteCount);
    assertBackupSize(totalByteCount);
    await yieldIfDue();
  }
  if (headers.length < directory.entryCount) throw new Error(`Found only ${headers.length} of the stated entries`);
  return headers;
}

/** The limits apply to the stated sizes, and an entry that unpacks to another size is refused. */
export async function listZipEntries(bytes: Uint8Array): Promise<ArchiveEntry[]> {
  const zip = toBuffer(bytes);
  const headers = await listHeaders(zip).catch((cause: unknown) => {
    throw cause instanceof AppError ? cause : new AppError('backup.notZip', {}, { cause });
  });
  return headers
    .filter(({ path }) => !path.endsWith('/'))
    .map((header) => ({ path: header.path, readBytes: () => readContent(zip, header) }));
}
