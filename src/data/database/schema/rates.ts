import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The rate that was published on `date` applies from `startDate` through `endDate`. */
export const rates = sqliteTable(
  'rates',
  {
    base: text('base').notNull(),
    quote: text('quote').notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    date: text('date').notNull(),
    value: text('value').notNull(),
    source: text('source').notNull(),
    isFinal: integer('is_final', { mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.base, table.quote, table.startDate] })],
);
