import { sql } from 'drizzle-orm';

import type { ConversionQueries } from '../../domain/rates/services';
import type { Database } from '../database/database';
import { transactions } from '../database/schema/ledgerIndex';

export function createConversionQueries(database: Database): ConversionQueries {
  const { id, accountId, currency, date, needsRate } = transactions;
  const columns = { id, accountId, currency, date };
  return {
    listIncompleteItems: () =>
      database
        .select(columns)
        .from(transactions)
        .where(sql`${needsRate} = 1`)
        .all(),
    listAllItems: () => database.select(columns).from(transactions).all(),
  };
}
