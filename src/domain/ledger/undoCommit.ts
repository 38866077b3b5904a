import { hasConditions } from '../transactions/queries';
import { advancePastPayments } from '../bills/recurrence';
import { findReceiptPath, getRecordKey, listReferencedKeys } from '../records/references';
import type { Bill, RecordKind } from '../records/schemas';
import { hasSameUserFields } from '../records/userFields';
import { createYielder, type ProgressListener } from '../scheduling';
import type { Services } from '../services';
import { listTransactionIds } from '../transactions/listTransactionIds';
import { getRecord, putRecord } from './changes';
import type { FileChange, Ledger, LedgerCommit, RecordChange, RecordVersions } from './ledger';

type Dependencies = Pick<Services, 'ledger' | 'transactions'>;

/** Leaves out the added accounts and categories that a record outside `reverts` names by now. */
async function omitAdditionsInUse(services: Dependencies, reverts: RecordVersions[]): Promise<RecordVersions[]> {
  const { ledger } = services;
  const revertedKeys = new Set(reverts.map(getRecordKey));
  const usedKeys = new Set<string>();
  const yieldIfDue = createYielder();

  function listAddedIds(addedKind: RecordKind): string[] {
    return reverts.filter(({ kind, before }) => kind === addedKind && !before).map(({ id }) => id);
  }

  async function collectReferences(kind: RecordKind, ids: string[]): Promise<void> {
    for (const id of ids) {
      if (revertedKeys.has(getRecordKey({ kind, id }))) continue;
      for (const key of listReferencedKeys(kind, getRecord(ledger, kind, id))) usedKeys.add(key);
      await yieldIfDue();
    }
  }

  for (const filter of [{ accountIds: listAddedIds('account') }, { categoryIds: listAddedIds('category') }]) {
    if (hasConditions(filter)) await collectReferences('transaction', await listTransactionIds(services, filter));
  }
  for (const kind of ['bill', 'budget'] as const) {
    const ids = ledger.listRecords(kind).map(({ id }) => id);
    await collectReferences(kind, ids);
  }
  return reverts.filter((versions) => versions.before || !usedKeys.has(getRecordKey(versions)));
}

async function listReverts(services: Dependencies, commit: LedgerCommit): Promise<RecordVersions[]> {
  const unchangedRecords: RecordVersions[] = [];
  const yieldIfDue = createYielder();
  for (const versions of commit.records) {
    const { kind, id, after } = versions;
    if (hasSameUserFields(kind, services.ledger.findRecord(kind, id), after)) unchangedRecords.push(versions);
    await yieldIfDue();
  }
  return omitAdditionsInUse(services, unchangedRecords);
}

/** A bill does not go back to an occurrence whose payment stays. */
function planRevert(ledger: Ledger, { kind, id, before }: RecordVersions, skipped: RecordVersions[]): RecordChange {
  if (kind !== 'bill' || !before) return { kind, id, record: before };
  const hasPayment = (paymentId: string): boolean =>
    skipped.some((versions) => versions.id === paymentId) && ledger.findRecord('transaction', paymentId) !== undefined;
  return putRecord('bill', advancePastPayments(before as Bill, hasPayment));
}

async function planFileReverts(ledger: Ledger, commit: LedgerCommit, skipped: RecordVersions[]): Promise<FileChange[]> {
  const skippedPaths = new Set(
    skipped.flatMap(({ kind, before, after }) => [findReceiptPath(kind, before), findReceiptPath(kind, after)]),
  );
  const files: FileChange[] = [];
  for (const { path, blobId, previousBlobId } of commit.files) {
    if (skippedPaths.has(path) || (await ledger.findBlobId(path)) !== blobId) continue;
    files.push({ path, content: previousBlobId === undefined ? undefined : { blobId: previousBlobId } });
  }
  return files;
}

/**
 * Reverts `commit` in a new commit. Records that someone changed since are left alone, with their receipts, and so
 * are the accounts and categories that it added and that are still in use.
 */
export async function undoCommit(
  services: Dependencies,
  commit: LedgerCommit,
  onProgress?: ProgressListener,
): Promise<{ skippedCount: number }> {
  const { ledger } = services;
  let skipped: RecordVersions[] = [];
  await ledger.commitChanges(async () => {
    const reverts = new Set(await listReverts(services, commit));
    skipped = commit.records.filter((versions) => !reverts.has(versions));
    return {
      message: `Undo: ${commit.message}`,
      records: [...reverts].map((versions) => planRevert(ledger, versions, skipped)),
      files: await planFileReverts(ledger, commit, skipped),
    };
  }, onProgress);
  return { skippedCount: skipped.length };
}
