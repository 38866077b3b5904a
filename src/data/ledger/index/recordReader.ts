import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { InvalidFile, Ledger } from '../../../domain/ledger/ledger';
import { type FileProblem, parseValidRecordFile } from '../../../domain/records/recordFiles';
import type { LedgerRecord, RecordByKind, RecordKind } from '../../../domain/records/schemas';
import type { Database } from '../../database/database';
import { recordFiles } from '../../database/schema/ledgerIndex';

export interface RecordReader extends Pick<Ledger, 'findRecord' | 'listInvalidFiles' | 'listRecords'> {
  /** Returns the file that holds the record, which is not always at the record's usual path. */
  findRecordFile(kind: RecordKind, id: string): { path: string; content: string } | undefined;
  hasRecordFile(path: string): boolean;
  /** Forgets the cached result of `listRecords`. */
  clearCache(): void;
}

export function createRecordReader(database: Database): RecordReader {
  const fileColumns = { path: recordFiles.path, content: sql<string>`${recordFiles.content}` };
  const isRecordOfKind = and(eq(recordFiles.kind, sql.placeholder('kind')), isNull(recordFiles.problem));
  const selectFiles = database
    .select(fileColumns)
    .from(recordFiles)
    .where(isRecordOfKind)
    .orderBy(recordFiles.recordId)
    .prepare();
  const selectFile = database
    .select(fileColumns)
    .from(recordFiles)
    .where(and(isRecordOfKind, eq(recordFiles.recordId, sql.placeholder('id'))))
    .prepare();
  const selectPath = database
    .select({ path: recordFiles.path })
    .from(recordFiles)
    .where(eq(recordFiles.path, sql.placeholder('path')))
    .prepare();
  const selectProblems = database
    .select({ path: recordFiles.path, problem: sql<string>`${recordFiles.problem}` })
    .from(recordFiles)
    .where(isNotNull(recordFiles.problem))
    .orderBy(recordFiles.path)
    .prepare();
  const recordsByKind = new Map<RecordKind, readonly LedgerRecord[]>();

  return {
    findRecordFile: (kind, id) => selectFile.get({ kind, id }),
    hasRecordFile: (path) => selectPath.all({ path }).length > 0,
    clearCache: () => recordsByKind.clear(),
    findRecord(kind, id) {
      const file = selectFile.get({ kind, id });
      return file && parseValidRecordFile(kind, file.content);
    },
    listRecords<Kind extends RecordKind>(kind: Kind) {
      if (!recordsByKind.has(kind)) {
        const records = selectFiles.all({ kind }).map(({ content }) => parseValidRecordFile(kind, content));
        recordsByKind.set(kind, records);
      }
      return recordsByKind.get(kind) as RecordByKind[Kind][];
    },
    listInvalidFiles: (): InvalidFile[] =>
      selectProblems.all().map(({ path, problem }) => ({ path, ...(JSON.parse(problem) as FileProblem) })),
  };
}
