import { sql } from 'drizzle-orm';

import { categoryEntries } from '../database/schema/ledgerIndex';
import { sumIntegers } from '../database/statements';

const { flow, homeMinor, transactionId } = categoryEntries;

/** The one definition of spending and income, as a selection over `category_entries`. */
export const CATEGORY_ENTRY_TOTALS = {
  spentMinor: sumIntegers(sql`iif(${flow} = 'spending', -${homeMinor}, 0)`).as('spent_minor'),
  incomeMinor: sumIntegers(sql`iif(${flow} = 'income', ${homeMinor}, 0)`).as('income_minor'),
  pendingCount: sql<number>`count(distinct iif(${homeMinor} is null, ${transactionId}, null))`.as('pending_count'),
};
