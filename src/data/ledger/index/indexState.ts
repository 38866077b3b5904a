import { sql } from 'drizzle-orm';

import type { LedgerSettings } from '../../../domain/records/schemas';
import type { LedgerContext } from '../../../domain/transactions/effects';
import type { Database } from '../../database/database';
import { writeDurably } from '../../database/openDatabase';
import { indexState } from '../../database/schema/ledgerIndex';
import { getPlaceholders } from '../../database/statements';

export interface IndexState {
  /** The commit that the index and the working tree reflect. */
  commitId: string | undefined;
  context: LedgerContext;
}

export interface IndexStateStore {
  getState(): IndexState;
  /** Returns once the state and every earlier write to the database are on the disk. */
  updateState(changes: Partial<IndexState>): void;
}

interface StoredContext {
  settings?: LedgerSettings;
  accountCurrencies?: [string, string][];
}

export function createIndexStateStore(database: Database): IndexStateStore {
  const upsertRow = database
    .insert(indexState)
    .values(getPlaceholders(indexState))
    .onConflictDoUpdate({
      target: indexState.id,
      set: { commitId: sql`excluded.commit_id`, context: sql`excluded.context` },
    })
    .prepare();

  const row = database.select().from(indexState).get();
  const { settings, accountCurrencies } = JSON.parse(row?.context ?? '{}') as StoredContext;
  let state: IndexState = {
    commitId: row?.commitId ?? undefined,
    context: { settings, accountCurrencies: new Map(accountCurrencies) },
  };

  return {
    getState: () => state,
    updateState(changes) {
      const { commitId, context } = { ...state, ...changes };
      const storedContext: StoredContext = { ...context, accountCurrencies: [...context.accountCurrencies] };
      writeDurably(database, () =>
        upsertRow.run({ id: 1, commitId: commitId ?? null, context: JSON.stringify(storedContext) }),
      );
      state = { commitId, context };
    },
  };
}
