import { and, between, eq, gt, isNotNull, sql } from 'drizzle-orm';

import type { KeyValueStore, SettingKey } from '../../domain/platform/storage';
import { createYielder } from '../../domain/scheduling';
import type { StatementProfile, Statements } from '../../domain/statements/services';
import type { Database } from '../database/database';
import { accountEntries, recordFiles, transactions } from '../database/schema/ledgerIndex';
import { prepareLazily } from '../database/statements';

const PROFILES_KEY = 'statementProfiles';
const PAGE_SIZE = 1_000;
const BYTE_ORDER_MARK = '\uFEFF';
const ROW_ID = sql<number>`rowid`;
/** Null for a file that is not a transaction. With no filter in `where`, each page is one range scan. */
const IMPORT_ID = sql`case when ${recordFiles.kind} = 'transaction' and ${recordFiles.problem} is null
  then coalesce(json_extract(ltrim(${recordFiles.content}, ${BYTE_ORDER_MARK}), '$.importId'), '') end`;

type ImportIdRow = [rowId: number, id: string, importId: string | null];

/** The parsers bring large encoding tables, which start-up should not evaluate. */
function loadParsers(): typeof import('./parseStatement') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates an inline require on first use.
  return require('./parseStatement');
}

export function createStatements(database: Database, keyValueStore: KeyValueStore<SettingKey>): Statements {
  const getEntryStatement = prepareLazily(() =>
    database
      .select({
        transactionId: transactions.id,
        accountId: accountEntries.accountId,
        date: transactions.date,
        amountMinor: sql<number>`${accountEntries.amountMinor}`,
        payee: transactions.payee,
        type: transactions.type,
        isPlain: sql`${transactions.splitCount} = 0 and ${transactions.billId} is null`.mapWith(Boolean),
      })
      .from(transactions)
      .innerJoin(accountEntries, eq(accountEntries.transactionId, transactions.id))
      .where(
        and(
          between(transactions.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
          isNotNull(accountEntries.amountMinor),
        ),
      )
      .prepare(),
  );
  const getImportIdStatement = prepareLazily(() =>
    database
      .select({ rowId: ROW_ID, id: recordFiles.recordId, importId: IMPORT_ID })
      .from(recordFiles)
      .where(gt(ROW_ID, sql.placeholder('rowId')))
      .orderBy(ROW_ID)
      .limit(PAGE_SIZE)
      .prepare(),
  );

  async function readProfiles(): Promise<Record<string, StatementProfile>> {
    return JSON.parse((await keyValueStore.getItem(PROFILES_KEY)) ?? '{}');
  }

  return {
    readSource: (bytes) => loadParsers().readStatementSource(bytes),
    listEntries: (range) => getEntryStatement().all({ ...range }),
    async listImportIds() {
      const importIds = new Map<string, string>();
      const yieldIfDue = createYielder();
      let rowId: number | undefined = 0;
      while (rowId !== undefined) {
        const page = getImportIdStatement().values({ rowId }) as ImportIdRow[];
        for (const [, id, importId] of page) if (importId !== null) importIds.set(id, importId);
        rowId = page.at(-1)?.[0];
        await yieldIfDue();
      }
      return importIds;
    },
    findProfile: async (accountId) => (await readProfiles())[accountId],
    async saveProfile(accountId, profile) {
      await keyValueStore.setItem(PROFILES_KEY, JSON.stringify({ ...(await readProfiles()), [accountId]: profile }));
    },
  };
}
