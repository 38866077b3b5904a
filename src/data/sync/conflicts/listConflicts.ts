import { getConversionContext } from '../../../domain/rates/convertTransaction';
import { parseValidRecordFile } from '../../../domain/records/recordFiles';
import type { LedgerRecord } from '../../../domain/records/schemas';
import { hasSameUserFields, listDifferingFields } from '../../../domain/records/userFields';
import { combineVersions } from '../../../domain/sync/combineVersions';
import type { Conflict, ConflictVersion } from '../../../domain/sync/conflicts';
import type { MergeVersions } from '../../../domain/sync/mergeRecord';
import { conflicts } from '../../database/schema/conflicts';
import { getSignatureTime, type Signature } from '../../git/commits';
import type { Repository } from '../../ledger/repository';
import type { SyncContext } from '../syncContext';

type ConflictRow = typeof conflicts.$inferSelect;

export interface StoredConflict extends ConflictRow {
  /** The remote version is the one at the current head. */
  versions: MergeVersions;
  invalidFilePath: string | undefined;
  /** False if the head holds the local version: both sides came to agree, or the rebase stopped before it moved. */
  isOpen: boolean;
}

function readConflictRow({ index }: Repository, row: ConflictRow): StoredConflict {
  const { kind, recordId, paths } = row;
  const [base, local] = [row.baseContent, row.localContent].map((content) =>
    content === null ? undefined : parseValidRecordFile(kind, content),
  );
  const remote = index.findRecord(kind, recordId);
  const invalidFilePath = remote ? undefined : paths.find((path) => index.hasRecordFile(path));
  const isOpen = invalidFilePath !== undefined || !hasSameUserFields(kind, local, remote);
  return { ...row, versions: { base, local, remote }, invalidFilePath, isOpen };
}

export function listStoredConflicts(repository: Repository): StoredConflict[] {
  const rows = repository.database.select().from(conflicts).orderBy(conflicts.kind, conflicts.recordId).all();
  return rows.map((row) => readConflictRow(repository, row));
}

export function listOpenConflicts(repository: Repository): StoredConflict[] {
  return listStoredConflicts(repository).filter(({ isOpen }) => isOpen);
}

function describeVersion(record: LedgerRecord | undefined, author: Signature): ConflictVersion {
  return { record, authorName: author.name, changedAt: getSignatureTime(author) };
}

export function describeConflict(context: SyncContext, conflict: StoredConflict): Conflict {
  const { kind, recordId, versions, invalidFilePath } = conflict;
  const { local, remote } = versions;
  return {
    kind,
    id: recordId,
    baseRecord: versions.base,
    mine: describeVersion(local, conflict.localAuthor),
    theirs: describeVersion(remote, conflict.remoteAuthor),
    differingFields: local && remote ? listDifferingFields(kind, local, remote) : [],
    combinedRecord: combineVersions(kind, versions, getConversionContext(context)),
    invalidFilePath,
  } as Conflict;
}
