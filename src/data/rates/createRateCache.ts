import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { Rate, RateCache, RateRun } from '../../domain/rates/rateCache';
import { FIRST_RATE_DATE } from '../../domain/rates/services';
import type { Database } from '../database/database';
import { rates, unavailableRates } from '../database/schema/rates';
import { getPlaceholders, prepareLazily } from '../database/statements';
import { MAX_DATE } from '../../domain/dates/calendar';

const BASE = sql.placeholder('base');
const QUOTE = sql.placeholder('quote');
const DATE = sql.placeholder('date');
const IS_PAIR = and(eq(rates.base, BASE), eq(rates.quote, QUOTE));

export function createRateCache(database: Database): RateCache {
  const { getState, setState, subscribe } = createStore(() => ({ revision: 0 }));
  const getLatestRunStatement = prepareLazily(() =>
    database
      .select()
      .from(rates)
      .where(and(IS_PAIR, lte(rates.startDate, DATE)))
      .orderBy(desc(rates.startDate))
      .limit(1)
      .prepare(),
  );
  const getUnavailableStatement = prepareLazily(() => {
    const { base, quote, startDate, endDate } = unavailableRates;
    return database
      .select()
      .from(unavailableRates)
      .where(and(eq(base, BASE), eq(quote, QUOTE), lte(startDate, DATE), gte(endDate, DATE)))
      .prepare();
  });
  const getInsertStatement = prepareLazily(() => database.insert(rates).values(getPlaceholders(rates)).prepare());
  const getDeleteStatement = prepareLazily(() =>
    database
      .delete(rates)
      .where(
        and(
          IS_PAIR,
          gte(rates.startDate, sql.placeholder('startDate')),
          lte(rates.startDate, sql.placeholder('endDate')),
        ),
      )
      .prepare(),
  );

  function findRate(base: string, quote: string, date: string): Rate | undefined {
    const run = getLatestRunStatement().get({ base, quote, date });
    return run && run.endDate >= date ? run : undefined;
  }

  function storeRun(run: RateRun): void {
    const { base, quote, startDate, endDate } = run;
    if (!run.isFinal && [startDate, endDate].some((date) => findRate(base, quote, date)?.isFinal)) return;
    getDeleteStatement().run({ ...run });
    getInsertStatement().run({ ...run });
  }

  return {
    getState,
    subscribe,
    findRate,
    findLatestRate: (base, quote) => getLatestRunStatement().get({ base, quote, date: MAX_DATE }),
    isRateUnavailable: (base, quote, date) =>
      date < FIRST_RATE_DATE || getUnavailableStatement().all({ base, quote, date }).length > 0,
    storeRates(runs, unavailableRanges = []) {
      database.transaction(() => {
        runs.forEach(storeRun);
        for (const range of unavailableRanges)
          database.insert(unavailableRates).values(range).onConflictDoNothing().run();
      });
      setState(({ revision }) => ({ revision: revision + 1 }));
    },
  };
}
