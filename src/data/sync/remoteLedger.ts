import { count, isNull } from 'drizzle-orm';

import { groupItems } from '../../domain/collections';
import { getRecordKind, README_PATH, RECEIPT_DIRECTORY, SETTINGS_PATH } from '../../domain/records/paths';
import type { FileProblem } from '../../domain/records/recordFiles';
import { FORMAT_VERSION, type LedgerSettings, type RecordKind } from '../../domain/records/schemas';
import type { ConnectionPreview, LedgerSummary } from '../../domain/sync/connection';
import type { RemoteLocation } from '../../domain/sync/status';
import { createSyncError } from '../../domain/sync/syncErrors';
import { recordFiles } from '../database/schema/ledgerIndex';
import { readTreeId } from '../git/commits';
import type { RemoteBranches } from '../git/remote/discovery';
import { isFileMode } from '../git/treeFormat';
import { parseRecordBlob } from '../ledger/projectCommit';
import { diffCommits, type Repository } from '../ledger/repository';
import type { SyncContext } from './syncContext';

interface SettingsFile {
  content: string | null;
  record?: LedgerSettings;
  problem?: FileProblem;
}

async function readSettingsFile({ objects, trees }: Repository, commitId: string | undefined): Promise<SettingsFile> {
  const entry = await trees.findEntry(await readTreeId(objects, commitId), SETTINGS_PATH);
  if (!entry) return { content: null };
  if (!isFileMode(entry.mode)) return { content: null, problem: { reason: 'unsafeEntry' } };
  return parseRecordBlob('settings', (await objects.readObject(entry.id)).content) as SettingsFile;
}

/** Reads the version from the text, because a newer `ledger.json` need not be valid for this release. */
export async function assertSupportedFormat(repository: Repository, commitId: string | undefined): Promise<void> {
  const { content } = await readSettingsFile(repository, commitId);
  const formatVersion = Number(/"formatVersion"\s*:\s*(\d+)/.exec(content ?? '')?.[1]);
  if (formatVersion > FORMAT_VERSION) {
    throw createSyncError('newerFormat', `formatVersion is ${formatVersion}; this release writes ${FORMAT_VERSION}`);
  }
}

export function countLocalRecords({ database }: Repository): { kind: RecordKind; recordCount: number }[] {
  const columns = { kind: recordFiles.kind, recordCount: count() };
  return database.select(columns).from(recordFiles).where(isNull(recordFiles.problem)).groupBy(recordFiles.kind).all();
}

function buildSummary(homeCurrency: string | undefined, countRecords: (kind: RecordKind) => number): LedgerSummary {
  return {
    homeCurrency,
    recordCounts: {
      transaction: countRecords('transaction'),
      account: countRecords('account'),
      category: countRecords('category'),
      budget: countRecords('budget'),
      bill: countRecords('bill'),
    },
  };
}

function summarizeLocalLedger({ ledger, store }: SyncContext): LedgerSummary | undefined {
  if (!ledger.isCreated()) return undefined;
  const rows = countLocalRecords(store);
  const { homeCurrency } = ledger.getSettings();
  return buildSummary(homeCurrency, (kind) => rows.find((row) => row.kind === kind)?.recordCount ?? 0);
}

/**
 * Describes the fetched branch beside this device's ledger. The remote's files are counted by path, not read.
 *
 * @throws AppError `sync.settingsInvalid`, or `sync.newerFormat` if this device has a ledger to add.
 */
export async function buildPreview(
  context: SyncContext,
  remote: RemoteLocation,
  { commitIdsByBranch, defaultBranch }: RemoteBranches,
): Promise<ConnectionPreview> {
  const { store } = context;
  const commitId = commitIdsByBranch.get(remote.branch);
  const localLedger = summarizeLocalLedger(context);
  const { record: settings, problem } = await readSettingsFile(store, commitId);
  if (localLedger || problem) await assertSupportedFormat(store, commitId);
  if (problem) throw createSyncError('settingsInvalid', `${SETTINGS_PATH}: ${Object.values(problem).join(' ')}`);

  const paths = (await diffCommits(store, undefined, commitId)).map(({ path }) => path);
  const pathsByKind = groupItems(paths, getRecordKind);
  const otherPaths = pathsByKind.get(undefined) ?? [];
  const hasLedger = otherPaths.length < paths.length;
  const contentWithBranch = hasLedger ? 'ledger' : 'unrelatedFiles';
  const contentWithoutBranch = defaultBranch ? 'missingBranch' : 'empty';
  return {
    remote,
    content: commitId ? contentWithBranch : contentWithoutBranch,
    defaultBranch,
    unrelatedFileCount: otherPaths.filter((path) => !hasLedger || !isLedgerAttachment(path)).length,
    remoteLedger: hasLedger
      ? buildSummary(settings?.homeCurrency, (kind) => pathsByKind.get(kind)?.length ?? 0)
      : undefined,
    localLedger,
    hasDifferentHomeCurrency: !!settings && !!localLedger && settings.homeCurrency !== localLedger.homeCurrency,
  };
}

/** Returns whether `path` is a file that the app writes but that holds no record. */
export function isLedgerAttachment(path: string): boolean {
  return path === README_PATH || path.startsWith(`${RECEIPT_DIRECTORY}/`);
}
