import { sql } from 'drizzle-orm';

import type { ConversionQueries } from '../../domain/rates/services';
import type { Database } from '../database/database';
import { accountEntries, transactions } from '../database/schema/ledgerIndex';

export function createConversionQueries(database: Database): ConversionQueries {
  const { id, accountId, currency, date, needsRate } = transactions;
  const columns = { id, accountId, currency, date };
  // The unary plus keeps SQLite on the transaction index.
  const hasAccountAmount = sql`exists (select 1 from ${accountEntries}
    where transaction_id = ${transactions}.id and +account_id = ${transactions}.account_id and amount_minor is not null)`;
  return {
    listIncompleteItems: () =>
      database
        .select({ ...columns, hasAccountAmount: hasAccountAmount.mapWith(Boolean) })
        .from(transactions)
        .where(sql`${needsRate} = 1`)
        .all(),
    listAllItems: () => database.select(columns).from(transactions).all(),
  };
}
