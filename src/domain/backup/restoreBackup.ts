import { addHomeCurrency } from '../rates/addHomeCurrency';
import { advancePastPayments } from '../bills/recurrence';
import { AppError } from '../errors';
import { deleteRecord, putRecord } from '../ledger/changes';
import { buildCashAccount } from '../ledger/initializeLedger';
import type { ChangeSet, InvalidFile, LedgerCommit, RecordChange } from '../ledger/ledger';
import { RECEIPT_DIRECTORY, SETTINGS_PATH } from '../records/paths';
import { FORMAT_VERSION, type LedgerRecord, type Bill, type Budget } from '../records/schemas';
import { isSameValue } from '../records/userFields';
import { createYielder, type ProgressListener } from '../scheduling';
import type { Services } from '../services';
import { getMergeOutcome, type MergeOutcome } from './mergeBackupRecord';
import type { Backup, BackupRecord } from './readBackup';

type RestoreServices = Pick<Services, 'accounts' | 'archives' | 'ledger'>;

export interface RestoreProblem extends Omit<InvalidFile, 'reason'> {
  reason: InvalidFile['reason'] | 'pathOccupied';
}

export interface RestorePlan {
  changeSet: ChangeSet;
  hasChanges: boolean;
  records: Record<MergeOutcome, BackupRecord[]>;
  receiptCount: number;
  otherFileCount: number;
  /** Files that will not count as records. */
  problems: RestoreProblem[];
  /** The home currency after the restore. Undefined if the backup names none. */
  homeCurrency: string | undefined;
  /** A newer release wrote the backup, so the restored ledger is read-only. */
  isNewerFormat: boolean;
}

/** The Cash account of a new ledger gives way to the backup's accounts, unless it is in use. */
function listUnusedAccountChanges(
  { accounts, ledger }: RestoreServices,
  records: RestorePlan['records'],
): RecordChange[] {
  if (!records.added.some(({ kind }) => kind === 'account')) return [];
  const usedIds = new Set([
    ...accounts.listUsedAccountIds(),
    ...ledger.listRecords('bill').map(({ accountId }) => accountId),
    ...[...records.identical, ...records.kept].map(({ id }) => id),
  ]);
  return ledger
    .listRecords('account')
    .filter(
      (account) => !usedIds.has(account.id) && isSameValue(account, buildCashAccount(account.id, account.currency)),
    )
    .map(({ id }) => deleteRecord('account', id));
}

/** A merge archives a category and adds its limits to another's, so restoring them would count them twice. */
function isMergedBudget({ ledger }: Pick<Services, 'ledger'>, { kind, id, record }: BackupRecord): boolean {
  if (kind !== 'budget' || ledger.findRecord(kind, id)) return false;
  return ledger.findRecord('category', (record as Budget).categoryId)?.archived === true;
}

async function mergeRecords(
  { accounts, ledger }: RestoreServices,
  backup: Backup,
  ledgerPaths: ReadonlySet<string>,
): Promise<Pick<RestorePlan, 'problems' | 'records'>> {
  const isLedgerEmpty = accounts.listUsedAccountIds().length === 0 && ledger.listRecords('budget').length === 0;
  const conflictIds = new Set(ledger.listConflictIds());
  const records: RestorePlan['records'] = { added: [], updated: [], identical: [], kept: [] };
  const problems: RestoreProblem[] = [];
  const yieldIfDue = createYielder();
  for (const backupRecord of backup.records) {
    const { kind, id, sourceFile } = backupRecord;
    const { path } = sourceFile;
    const isKept = conflictIds.has(id) || isMergedBudget({ ledger }, backupRecord);
    const outcome = isKept ? 'kept' : getMergeOutcome(backupRecord, ledger.findRecord(kind, id), isLedgerEmpty);
    if (outcome === 'added' && ledgerPaths.has(path)) problems.push({ path, reason: 'pathOccupied' });
    else records[outcome].push(backupRecord);
    await yieldIfDue();
  }
  return { records, problems };
}

/**
 * A record keeps its bytes, unless it must name the backup's `differentHomeCurrency`, or is a bill for which only the
 * other side has a payment.
 */
function planRecordChanges(
  { ledger }: RestoreServices,
  { added, updated }: RestorePlan['records'],
  differentHomeCurrency: string | undefined,
): RecordChange[] {
  const addedIds = new Set(added.map(({ id }) => id));

  function adaptRecord({ kind, record }: BackupRecord): LedgerRecord {
    if (kind === 'bill') return advancePastPayments(record as Bill, (id) => !!ledger.findRecord('transaction', id));
    return differentHomeCurrency ? addHomeCurrency(kind, record, differentHomeCurrency) : record;
  }

  const backupChanges = [...added, ...updated].map((backupRecord) => {
    const record = adaptRecord(backupRecord);
    return record === backupRecord.record ? backupRecord : putRecord(backupRecord.kind, record);
  });
  const billChanges = ledger.listRecords('bill').flatMap((bill) => {
    const advancedBill = advancePastPayments(bill, (id) => addedIds.has(id));
    return advancedBill === bill ? [] : putRecord('bill', advancedBill);
  });
  return [...backupChanges, ...billChanges];
}

/** Returns what restoring would change, which is also the preview. @throws AppError `backup.newerFormat` */
export async function planRestore(services: RestoreServices, backup: Backup): Promise<RestorePlan> {
  const { archives, ledger } = services;
  const isNewerFormat = (backup.settings?.formatVersion ?? FORMAT_VERSION) > FORMAT_VERSION;
  if (isNewerFormat && ledger.isCreated()) throw new AppError('backup.newerFormat');
  const ledgerPaths = await archives.listLedgerPaths();
  const { records, problems } = await mergeRecords(services, backup, ledgerPaths);

  const backupCurrency = backup.settings?.homeCurrency;
  const homeCurrency = records.kept.some(({ kind }) => kind === 'settings')
    ? ledger.getSettings().homeCurrency
    : backupCurrency;
  const recordChanges = planRecordChanges(
    services,
    records,
    backupCurrency === homeCurrency ? undefined : backupCurrency,
  );
  const attachments = backup.attachments.filter(({ path }) => !ledgerPaths.has(path));
  const receiptCount = attachments.filter(({ path }) => path.startsWith(`${RECEIPT_DIRECTORY}/`)).length;
  // An invalid ledger.json is never overwritten, so it would keep onboarding from writing a valid one.
  const invalidFiles = backup.invalidFiles.filter(({ path }) => !ledgerPaths.has(path) && path !== SETTINGS_PATH);

  return {
    changeSet: {
      message: `Restore ${backup.name}`,
      records: [...listUnusedAccountChanges(services, records), ...recordChanges],
      files: attachments.map((content) => ({ path: content.path, content })),
      // A new ledger is an exact copy. An existing one takes only what is valid.
      invalidFiles: ledger.isCreated() ? [] : invalidFiles,
    },
    hasChanges: recordChanges.length + attachments.length > 0,
    records,
    receiptCount,
    otherFileCount: attachments.length - receiptCount,
    problems: [
      ...backup.invalidFiles,
      ...problems,
      ...backup.rejectedPaths.map((path): RestoreProblem => ({ path, reason: 'unsafeEntry' })),
    ],
    homeCurrency,
    isNewerFormat,
  };
}

/** Makes one commit. It plans again under the write lock, so that work done since the preview also survives. */
export function restoreBackup(
  services: RestoreServices,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<LedgerCommit | undefined> {
  return services.ledger.commitChanges(async () => (await planRestore(services, backup)).changeSet, onProgress);
}
