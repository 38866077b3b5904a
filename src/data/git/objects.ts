import { unzlibSync } from 'fflate';

import type { Cryptography } from '../../domain/platform/device';
import { concatBytes, decodeText, encodeText, toBuffer } from '../bytes';
import { GIT_DIRECTORY } from '../files/directories';
import { encodeStoredZlib } from './encodeStoredZlib';

export type ObjectType = 'blob' | 'commit' | 'tag' | 'tree';

export interface GitObject {
  id: string;
  type: ObjectType;
  content: Uint8Array;
}

/** A larger blob is kept out of packs, which are read whole into memory, and is left out of fetches. */
export const MAX_SMALL_BLOB_BYTE_COUNT = 16_384;

function addObjectHeader(type: ObjectType, content: Uint8Array): Uint8Array {
  return concatBytes([encodeText(`${type} ${content.length}\0`), content]);
}

export async function buildObject(
  cryptography: Cryptography,
  type: ObjectType,
  content: Uint8Array,
): Promise<GitObject> {
  const digest = await cryptography.computeSha1(addObjectHeader(type, content));
  return { id: toBuffer(digest).toString('hex'), type, content };
}

export function getLooseObjectPath(objectId: string): string {
  return `${GIT_DIRECTORY}/objects/${objectId.slice(0, 2)}/${objectId.slice(2)}`;
}

/** Uses zlib's stored blocks: a record fills one disk block either way, and a JPEG does not compress. */
export function encodeLooseObject({ type, content }: GitObject): Uint8Array {
  return encodeStoredZlib(addObjectHeader(type, content));
}

/** The id is computed from the content, so it differs from the file's name if the file is corrupt. */
export function decodeLooseObject(cryptography: Cryptography, fileBytes: Uint8Array): Promise<GitObject> {
  const bytes = unzlibSync(fileBytes);
  const headerLength = bytes.indexOf(0);
  const [type] = decodeText(bytes.subarray(0, headerLength)).split(' ');
  return buildObject(cryptography, type as ObjectType, bytes.subarray(headerLength + 1));
}
