import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const pairRangeColumns = {
  base: text('base').notNull(),
  quote: text('quote').notNull(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date').notNull(),
};

/** The rate that was published on `date` applies from `startDate` through `endDate`. */
export const rates = sqliteTable(
  'rates',
  {
    ...pairRangeColumns,
    date: text('date').notNull(),
    value: text('value').notNull(),
    source: text('source').notNull(),
    isFinal: integer('is_final', { mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.base, table.quote, table.startDate] })],
);

/** Days for which no official rate exists. */
export const unavailableRates = sqliteTable('unavailable_rates', pairRangeColumns, (table) => [
  primaryKey({ columns: [table.base, table.quote, table.startDate, table.endDate] }),
]);
