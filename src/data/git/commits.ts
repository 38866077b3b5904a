import { decodeText, encodeText } from '../bytes';
import type { GitObject } from './objects';
import type { ObjectStore } from './objectStore';

export const DEFAULT_AUTHOR_NAME = 'Counterfoil';
/** Git requires an address, and users have none. `.invalid` is reserved, so no account can claim these commits. */
const AUTHOR_EMAIL = 'ledger@counterfoil.invalid';
const MAX_MESSAGE_LENGTH = 200;

export interface Signature {
  name: string;
  email: string;
  /** Seconds since the epoch. */
  timestamp: number;
  /** As git writes it, such as `+0100`. */
  utcOffset: string;
}

export interface Commit {
  treeId: string;
  parentIds: string[];
  author: Signature;
  message: string;
}

function toSingleLine(text: string): string {
  return text.replace(/[\s\u0000-\u001F\u007F-\u009F]+/g, ' ').trim();
}

export function buildSignature(name: string, instant: Date): Signature {
  const offsetMinutes = -instant.getTimezoneOffset();
  const offsetDigits = Math.floor(Math.abs(offsetMinutes) / 60) * 100 + (Math.abs(offsetMinutes) % 60);
  return {
    name: toSingleLine(name.replace(/[<>]/g, ' ')) || DEFAULT_AUTHOR_NAME,
    email: AUTHOR_EMAIL,
    timestamp: Math.floor(instant.getTime() / 1000),
    utcOffset: `${offsetMinutes < 0 ? '-' : '+'}${String(offsetDigits).padStart(4, '0')}`,
  };
}

/** Returns an ISO timestamp. Git accepts times that a Date cannot hold, so those are clamped. */
export function getSignatureTime({ timestamp }: Signature): string {
  return new Date(Math.min(timestamp * 1000, Date.UTC(9999, 0))).toISOString();
}

/** The message is reduced to one line, so that a user's text cannot add a trailer or a terminal escape. */
export function stageCommit(objects: ObjectStore, { treeId, parentIds, author, message }: Commit): Promise<string> {
  const signature = `${author.name} <${author.email}> ${author.timestamp} ${author.utcOffset}`;
  const headers = [
    `tree ${treeId}`,
    ...parentIds.map((parentId) => `parent ${parentId}`),
    `author ${signature}`,
    `committer ${signature}`,
  ];
  const subject = [...toSingleLine(message)].slice(0, MAX_MESSAGE_LENGTH).join('');
  return objects.stageObject('commit', encodeText(`${headers.join('\n')}\n\n${subject}\n`));
}

function parseCommit({ id: commitId, content }: GitObject): Commit {
  const [header = '', ...paragraphs] = decodeText(content).split('\n\n');
  const treeId = /^tree (\w{40})$/m.exec(header)?.[1];
  if (!treeId) throw new Error(`Object ${commitId} is not a commit`);
  const [, name = '', email = '', timestamp = '0', utcOffset = '+0000'] =
    /^author (.*?) ?<(.*?)> (\d+) ([+-]\d{4})$/m.exec(header) ?? [];
  return {
    treeId,
    parentIds: header.match(/^parent \w{40}$/gm)?.map((line) => line.slice('parent '.length)) ?? [],
    author: { name, email, timestamp: Number(timestamp), utcOffset },
    message: paragraphs.join('\n\n').trim(),
  };
}

export async function readCommit(objects: ObjectStore, commitId: string): Promise<Commit> {
  return parseCommit(await objects.readObject(commitId));
}

/** Resolves to undefined for a commit that is not on this device, such as the parent of the first one fetched. */
export async function findCommit(objects: ObjectStore, commitId: string): Promise<Commit | undefined> {
  const object = await objects.findObject(commitId);
  return object && parseCommit(object);
}

/** An undefined commit, the head of an empty repository, has the undefined (empty) tree. */
export async function readTreeId(objects: ObjectStore, commitId: string | undefined): Promise<string | undefined> {
  return commitId && (await readCommit(objects, commitId)).treeId;
}
