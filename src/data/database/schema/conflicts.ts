import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '../../../domain/records/schemas';
import type { Signature } from '../../git/commits';

/** Records that both sides changed. The head holds the remote's version; a null content is a deletion. */
export const conflicts = sqliteTable(
  'conflicts',
  {
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id').notNull(),
    baseContent: text('base_content'),
    localContent: text('local_content'),
    /** The receipt of the local version, which the head may lack. */
    localReceiptBlobId: text('local_receipt_blob_id'),
    /** Every path at which either side had the record. */
    paths: text('paths', { mode: 'json' }).$type<string[]>().notNull(),
    localAuthor: text('local_author', { mode: 'json' }).$type<Signature>().notNull(),
    remoteAuthor: text('remote_author', { mode: 'json' }).$type<Signature>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })],
);
