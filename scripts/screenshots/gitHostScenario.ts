import { getDefaultCategoryId } from '../../src/domain/categories/defaultCategories';
import { addDays } from '../../src/domain/dates/calendar';
import { getRecordPath } from '../../src/domain/records/paths';
import { serializeRecord } from '../../src/domain/records/recordFiles';
import type { LedgerRecord, RecordKind, Transaction } from '../../src/domain/records/schemas';
import type { BrowserDevice } from '../../test/browser/harness/openDevice';
import { runWithGitHost, type TemporaryGitHost } from '../../test/browser/harness/runWithGitHost';
import { buildAccount, buildTransactionRecord } from '../../test/utils/records';
import type { Scenario, StartState } from './scenario';

export type GitHostSteps = (device: BrowserDevice, host: TemporaryGitHost) => Promise<void>;

export const JOINT_ACCOUNT = buildAccount();

export function buildPurchase(fields: Partial<Transaction> = {}): Transaction {
  return buildTransactionRecord({
    accountId: JOINT_ACCOUNT.id,
    categoryId: getDefaultCategoryId('groceries'),
    ...fields,
  });
}

/** Enough that deleting them all is a mass deletion. */
export const EARLIER_PURCHASES = Array.from({ length: 24 }, (_, index) =>
  buildPurchase({ payee: 'Greenway Market', amount: `-${12 + index}.40`, date: addDays('2027-01-18', -3 * index) }),
);

export function toFiles(kind: RecordKind, ...records: LedgerRecord[]): Record<string, string> {
  return Object.fromEntries(records.map((record) => [getRecordPath(kind, record), serializeRecord(kind, record)]));
}

/** A scenario with a git host of its own, whose address the app accepts without HTTPS. */
export function buildGitHostScenario(
  name: string,
  runSteps: GitHostSteps,
  startState: StartState = 'emptyLedger',
): Scenario {
  return {
    name,
    startState,
    runSteps: (device) =>
      runWithGitHost(async (host) => {
        await device.page.evaluate(() => window.counterfoil.flushStorage());
        await device.page.goto(`${device.page.url()}&${new URLSearchParams({ gitOrigin: host.origin })}`);
        await device.waitForServices();
        await runSteps(device, host);
      }),
  };
}
