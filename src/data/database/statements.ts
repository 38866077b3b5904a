import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Returns insert values with a placeholder for each column of `table`, named after its property. */
export function getPlaceholders<Table extends SQLiteTable>(table: Table): SQLiteInsertValue<Table> {
  const entries = Object.keys(getTableColumns(table)).map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as SQLiteInsertValue<Table>;
}

/** An exact integer sum that is 0, not null, over no rows. */
export function sumIntegers(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}

/** Defers `prepare` to the first use, so that start-up compiles only the statements that it runs. */
export function prepareLazily<Statement>(prepare: () => Statement): () => Statement {
  let statement: Statement | undefined;
  return () => (statement ??= prepare());
}
