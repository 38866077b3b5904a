import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '../../../domain/records/schemas';

/** Records that both sides changed. The head holds the remote's version; a null content is a deletion. */
export const conflicts = sqliteTable(
  'conflicts',
  {
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id').notNull(),
    baseContent: text('base_content'),
    localContent: text('local_content'),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })],
);
