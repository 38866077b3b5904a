import { and, eq, sql } from 'drizzle-orm';

import { getRecordId, getRecordPath } from '../../../domain/records/paths';
import { type FileProblem, type ParsedRecord, parseValidRecordFile } from '../../../domain/records/recordFiles';
import type { LedgerRecord, RecordKind, Transaction } from '../../../domain/records/schemas';
import type { Database } from '../../database/database';
import { recordFiles } from '../../database/schema/ledgerIndex';
import { getPlaceholders } from '../../database/statements';

const PATH = sql.placeholder('path');

/** The new state of a record's path. `file` is undefined if it was deleted. */
export interface RecordFileChange {
  path: string;
  kind: RecordKind;
  file: (ParsedRecord & { content: string | null }) | undefined;
}

export interface RecordFileRows {
  /** Stores `changes`, and returns the current version of each transaction that they affect. */
  applyChanges(changes: readonly RecordFileChange[]): Map<string, Transaction | undefined>;
}

/** Depends only on the file, so that every device and every rebuild picks the same one of two duplicates. */
function getRank(kind: RecordKind, record: LedgerRecord, path: string): number {
  if (path === getRecordPath(kind, record)) return 0;
  return path.endsWith(`/${getRecordId(kind, record)}.json`) ? 1 : 2;
}

export function createRecordFileRows(database: Database): RecordFileRows {
  const insertRow = database.insert(recordFiles).values(getPlaceholders(recordFiles)).prepare();
  const deleteRow = database
    .delete(recordFiles)
    .where(eq(recordFiles.path, PATH))
    .returning({ recordId: recordFiles.recordId })
    .prepare();
  const updateProblem = database
    .update(recordFiles)
    .set({ problem: sql`${sql.placeholder('problem')}` })
    .where(eq(recordFiles.path, PATH))
    .prepare();
  const selectContent = database
    .select({ content: recordFiles.content })
    .from(recordFiles)
    .where(eq(recordFiles.path, PATH))
    .prepare();
  const selectCandidates = database
    .select({ path: recordFiles.path, problem: recordFiles.problem })
    .from(recordFiles)
    .where(and(eq(recordFiles.kind, sql.placeholder('kind')), eq(recordFiles.recordId, sql.placeholder('id'))))
    .orderBy(recordFiles.rank, recordFiles.path)
    .prepare();

  /** Marks all but one of the files that hold `id` as duplicates, and returns the path of that one. */
  function selectRecordPath(kind: RecordKind, id: string): string | undefined {
    const candidates = selectCandidates.all({ kind, id });
    const duplicateProblem: FileProblem = { reason: 'duplicateId', field: 'id', value: id };
    candidates.forEach(({ path, problem: storedProblem }, index) => {
      const problem = index === 0 ? null : JSON.stringify(duplicateProblem);
      if (problem !== storedProblem) updateProblem.run({ path, problem });
    });
    return candidates[0]?.path;
  }

  /** Returns the ids that the file held before and holds now. */
  function replaceRow({ path, kind, file }: RecordFileChange): Set<string> {
    const previousId = deleteRow.all({ path })[0]?.recordId;
    const recordId = file?.record ? getRecordId(kind, file.record) : null;
    if (file) {
      const rank = file.record ? getRank(kind, file.record, path) : 0;
      const problem = file.problem ? JSON.stringify(file.problem) : null;
      insertRow.run({ path, kind, recordId, rank, problem, content: file.content });
    }
    return new Set([previousId, recordId].filter((id) => typeof id === 'string'));
  }

  function readTransaction(path: string | undefined): Transaction | undefined {
    const content = path && selectContent.get({ path })?.content;
    return content ? parseValidRecordFile('transaction', content) : undefined;
  }

  return {
    applyChanges(changes) {
      const transactionsById = new Map<string, Transaction | undefined>();
      for (const change of changes) {
        for (const id of replaceRow(change)) {
          const path = selectRecordPath(change.kind, id);
          if (change.kind !== 'transaction') continue;
          transactionsById.set(id, path === change.path ? (change.file?.record as Transaction) : readTransaction(path));
        }
      }
      return transactionsById;
    },
  };
}
