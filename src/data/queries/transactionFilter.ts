import { and, eq, gte, isNull, lte, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { normalizeText } from '../../domain/text';
import type { TransactionFilter } from '../../domain/transactions/queries';
import { categoryEntries, searchTexts, transactions } from '../database/schema/ledgerIndex';

type FilterName = keyof TransactionFilter;

/** The bound value of each condition that a filter has. Its keys select the statement. */
export type FilterValues = Partial<Record<FilterName, string | number>>;

const { placeholder } = sql;

/** A list is bound as one JSON array, so that its length does not change the statement. */
function isInList(expression: SQLWrapper, name: FilterName): SQL {
  return sql`${expression} in (select value from json_each(${placeholder(name)}))`;
}

const TRANSACTION_CONDITIONS: Partial<Record<FilterName, SQL>> = {
  search: sql`${transactions.searchText} in (
    select search_text from ${searchTexts} where instr(search_text, ${placeholder('search')}))`,
  payee: eq(transactions.payeeKey, placeholder('payee')),
  accountIds: or(
    isInList(transactions.accountId, 'accountIds'),
    isInList(transactions.transferAccountId, 'accountIds'),
  ),
  types: isInList(transactions.type, 'types'),
  tags: sql`${transactions.tags} is not null and exists (
    select 1 from json_each(${transactions.tags}) tag where ${isInList(sql`tag.value`, 'tags')})`,
  createdBy: sql`coalesce(${transactions.createdBy}, '') = ${placeholder('createdBy')}`,
  billId: eq(transactions.billId, placeholder('billId')),
  startDate: gte(transactions.date, placeholder('startDate')),
  endDate: lte(transactions.date, placeholder('endDate')),
  minHomeMinor: sql`abs(${transactions.homeMinor}) >= ${placeholder('minHomeMinor')}`,
  maxHomeMinor: sql`abs(${transactions.homeMinor}) <= ${placeholder('maxHomeMinor')}`,
  isRatePending: and(sql`${transactions.needsRate} = 1`, isNull(transactions.homeMinor)),
};

const ENTRY_CONDITIONS: Partial<Record<FilterName, SQL>> = {
  // The unary plus keeps SQLite from scanning the category's whole index once for each transaction.
  categoryIds: isInList(sql`+${categoryEntries.categoryId}`, 'categoryIds'),
  flow: eq(categoryEntries.flow, placeholder('flow')),
};

export function getFilterValues({ search = '', payee, ...filter }: TransactionFilter): FilterValues {
  const values: FilterValues = {};
  if (search.trim()) values.search = normalizeText(search);
  if (payee !== undefined) values.payee = normalizeText(payee);
  for (const [name, value] of Object.entries(filter)) {
    if (value === undefined || (Array.isArray(value) && value.length === 0)) continue;
    values[name as FilterName] = typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);
  }
  return values;
}

function combineConditions(conditions: Partial<Record<FilterName, SQL>>, values: FilterValues): SQL | undefined {
  return and(...Object.keys(values).map((name) => conditions[name as FilterName]));
}

/** Returns the conditions on `transactions`. */
export function buildTransactionCondition(values: FilterValues): SQL | undefined {
  return combineConditions(TRANSACTION_CONDITIONS, values);
}

/** Returns the conditions on `category_entries`. */
export function buildEntryCondition(values: FilterValues): SQL | undefined {
  return combineConditions(ENTRY_CONDITIONS, values);
}

/** Prepares one statement for each combination of conditions, on first use. */
export function prepareByFilter<Values extends FilterValues, Statement>(
  prepare: (values: Values) => Statement,
): (values: Values) => Statement {
  const statements = new Map<string, Statement>();
  return (values) => {
    const key = Object.keys(values).sort().join();
    const statement = statements.get(key) ?? prepare(values);
    statements.set(key, statement);
    return statement;
  };
}
