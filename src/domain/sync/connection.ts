import { AppError } from '../errors';
import { parseFields, parseText } from '../forms';
import type { RecordKind } from '../records/schemas';
import { normalizeRemoteUrl } from './remoteUrl';
import type { RemoteLocation } from './status';

export const DEFAULT_BRANCH = 'main';
const MAX_AUTHOR_NAME_LENGTH = 60;

/** The characters and sequences that git-check-ref-format(1) forbids. */
const INVALID_BRANCH = /[\u0000- \u007F~^:?*[\\]|\.\.|@\{|\/[/.]|^[-/.]|[/.]$|\.lock(\/|$)|^(@|HEAD)$|^.{201}/;

/** The text of each field, as typed. */
export interface ConnectionFormValues {
  url: string;
  /** Blank means `DEFAULT_BRANCH`. */
  branch: string;
  token: string;
  authorName: string;
  /** Blank means the host's default. */
  username: string;
}

export interface ConnectionSettings extends RemoteLocation {
  token: string;
  authorName: string;
}

export interface ConnectionProgress {
  phase: 'checkingAccess' | 'downloading' | 'applying' | 'uploading';
  /** The completed share of the phase, from 0 to 1, if it is known. */
  share?: number;
}

export interface LedgerSummary {
  /** Undefined if there is no `ledger.json`. */
  homeCurrency: string | undefined;
  recordCounts: Record<Exclude<RecordKind, 'settings'>, number>;
}

export interface ConnectionPreview {
  remote: RemoteLocation;
  /**
   * - `empty`: the repository has no branch.
   * - `missingBranch`: it has other branches. Completing creates this one; or inspect again with `defaultBranch`.
   * - `unrelatedFiles`: the branch has files and no ledger. They are kept.
   * - `ledger`: the branch has a ledger. Completing takes the union with this device's.
   */
  content: 'empty' | 'missingBranch' | 'unrelatedFiles' | 'ledger';
  /** The remote's default branch, if that exists. */
  defaultBranch: string | undefined;
  unrelatedFileCount: number;
  /** Defined if `content` is `ledger`. */
  remoteLedger: LedgerSummary | undefined;
  /** Undefined if this device has no ledger yet. */
  localLedger: LedgerSummary | undefined;
  /** If true, ask before completing: this device adopts the remote's home currency. */
  hasDifferentHomeCurrency: boolean;
}

/** @throws AppError `sync.tokenRequired` or `sync.tokenInvalid` */
export function parseToken(text: string): string {
  const token = text.trim();
  if (token === '') throw new AppError('sync.tokenRequired');
  if (!/^[!-~]{1,2000}$/.test(token)) throw new AppError('sync.tokenInvalid');
  return token;
}

function parseBranch(text: string): string {
  const branch = text.trim() || DEFAULT_BRANCH;
  if (INVALID_BRANCH.test(branch)) throw new AppError('sync.branchInvalid');
  return branch;
}

/** @throws AppError `sync.authorNameRequired` or `ledger.textTooLong` */
export function parseAuthorName(text: string): string {
  if (text.trim() === '') throw new AppError('sync.authorNameRequired');
  return parseText(text, MAX_AUTHOR_NAME_LENGTH);
}

/** Returns undefined for blank text. @throws AppError `sync.usernameInvalid` */
export function parseUsername(text: string): string | undefined {
  if (/[\s:]/.test(text.trim())) throw new AppError('sync.usernameInvalid');
  return text.trim() || undefined;
}

/** `insecureOrigins` is `configuration.insecureGitOrigins`. @throws FormError */
export function parseConnectionForm(
  values: ConnectionFormValues,
  insecureOrigins: readonly string[],
): ConnectionSettings {
  return parseFields<ConnectionSettings>({
    url: () => normalizeRemoteUrl(values.url, insecureOrigins),
    branch: () => parseBranch(values.branch),
    token: () => parseToken(values.token),
    authorName: () => parseAuthorName(values.authorName),
    username: () => parseUsername(values.username),
  });
}
