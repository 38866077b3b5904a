import { and, desc, eq, gte, lte, type SQL } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { Rate, RateCache } from '../../domain/rates/rateCache';
import type { Database } from '../database/database';
import { rates } from '../database/schema/rates';

export function createRateCache(database: Database): RateCache {
  const { getState, setState, subscribe } = createStore(() => ({ revision: 0 }));

  function findLatestRate(base: string, quote: string, condition?: SQL): Rate | undefined {
    const isMatch = and(eq(rates.base, base), eq(rates.quote, quote), condition);
    return database.select().from(rates).where(isMatch).orderBy(desc(rates.startDate)).limit(1).get();
  }

  return {
    getState,
    subscribe,
    findLatestRate,
    findRate: (base, quote, date) =>
      findLatestRate(base, quote, and(lte(rates.startDate, date), gte(rates.endDate, date))),
    storeRates(runs) {
      const target = [rates.base, rates.quote, rates.startDate];
      database.transaction(() => {
        for (const run of runs) database.insert(rates).values(run).onConflictDoUpdate({ target, set: run }).run();
      });
      setState(({ revision }) => ({ revision: revision + 1 }));
    },
  };
}
