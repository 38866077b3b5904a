import { Buffer } from 'buffer';

import { concatBytes, encodeText, toBuffer } from '../bytes';

export const FILE_MODE = '100644';
export const DIRECTORY_MODE = '40000';

const SPACE = 0x20;
const ID_BYTE_COUNT = 20;

export interface TreeEntry {
  name: string;
  mode: string;
  id: string;
  /** Git orders entries by their name's bytes, with `/` after a directory's. */
  sortKey: string;
  /** The entry as stored. Reusing it keeps names in any encoding intact, and makes rewriting a tree a copy. */
  bytes: Uint8Array;
}

export function isDirectoryMode(mode: string): boolean {
  return Number(mode) === Number(DIRECTORY_MODE);
}

/** False for a directory, a symbolic link and a submodule. */
export function isFileMode(mode: string): boolean {
  return mode.startsWith('100');
}

/** Parses a sequence of `<mode> <name>\0<20-byte id>`. */
export function decodeTree(content: Uint8Array): TreeEntry[] {
  const buffer = toBuffer(content);
  const bytes = new Uint8Array(content.buffer, content.byteOffset, content.byteLength);
  const entries: TreeEntry[] = [];
  for (let start = 0; start < bytes.length;) {
    const modeEnd = bytes.indexOf(SPACE, start);
    const nameEnd = bytes.indexOf(0, start);
    if (modeEnd < 0 || nameEnd < modeEnd) throw new Error(`Malformed tree entry at offset ${start}`);
    const end = nameEnd + 1 + ID_BYTE_COUNT;
    const mode = buffer.toString('latin1', start, modeEnd);
    const rawName = buffer.toString('latin1', modeEnd + 1, nameEnd);
    entries.push({
      name: /[\x80-\xff]/.test(rawName) ? buffer.toString('utf8', modeEnd + 1, nameEnd) : rawName,
      mode,
      id: buffer.toString('hex', nameEnd + 1, end),
      sortKey: isDirectoryMode(mode) ? `${rawName}/` : rawName,
      bytes: bytes.subarray(start, end),
    });
    start = end;
  }
  return entries;
}

export function buildTreeEntry(name: string, mode: string, id: string): TreeEntry {
  const prefix = encodeText(`${mode} ${name}\0`);
  const rawName = toBuffer(prefix).toString('latin1', mode.length + 1, prefix.length - 1);
  const sortKey = isDirectoryMode(mode) ? `${rawName}/` : rawName;
  return { name, mode, id, sortKey, bytes: concatBytes([prefix, Buffer.from(id, 'hex')]) };
}

export function sortTreeEntries(entries: Iterable<TreeEntry>): TreeEntry[] {
  return [...entries].sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

export function encodeTree(sortedEntries: readonly TreeEntry[]): Uint8Array {
  return concatBytes(sortedEntries.map(({ bytes }) => bytes));
}
