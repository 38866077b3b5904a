import { addHomeCurrency } from '../rates/addHomeCurrency';
import { planVersionChange } from '../bills/planBillChanges';
import { assertCurrencyAllowed } from '../accounts/editAccounts';
import { putRecord } from '../ledger/changes';
import type { ChangeSet, FileChange, LedgerCommit } from '../ledger/ledger';
import { convertTransaction, getConversionContext } from '../rates/convertTransaction';
import { getReceiptPath } from '../records/paths';
import type { Account, LedgerRecord, RecordKind, Transaction } from '../records/schemas';
import type { Services } from '../services';
import { describeTransaction } from '../transactions/editTransactions';

type Dependencies = Pick<Services, 'accounts' | 'activity' | 'clock' | 'ledger' | 'rates'>;

/** A record as it was in a commit. The settings are not restorable, since other records depend on them. */
export interface RecordVersion {
  kind: Exclude<RecordKind, 'settings'>;
  record: LedgerRecord;
  commitId: string;
}

/** Returns whether a commit with `message` brings back a record that has a history before it. */
export function isRestoringMessage(message: string): boolean {
  return /^(Restore|Undo)\b/.test(message);
}

/** The transaction comes back with the receipt that it had then, and pays its bill again. */
async function planTransaction(services: Dependencies, version: Transaction, commitId: string): Promise<ChangeSet> {
  const { activity, clock, ledger } = services;
  const transaction = convertTransaction(
    { ...version, updatedAt: clock.getNow().toISOString() },
    getConversionContext(services),
  );
  const path = getReceiptPath(transaction.id);
  const blobId = await activity.findBlobId(commitId, path);
  const receipt: FileChange = { path, content: blobId === undefined ? undefined : { blobId } };
  return {
    message: `Restore ${describeTransaction(transaction)}`,
    records: planVersionChange(ledger, putRecord('transaction', transaction)),
    files: [receipt],
  };
}

/** An account's currency and its archived state have rules that an earlier version must not bypass. */
function adaptAccount(services: Dependencies, version: Account): Account {
  const current = services.ledger.findRecord('account', version.id);
  assertCurrencyAllowed(services, current, version.currency);
  return { ...version, archived: version.archived && (current?.archived ?? true) };
}

/** Makes an earlier version the current one, in a new commit. */
export function restoreVersion(
  services: Dependencies,
  { kind, record, commitId }: RecordVersion,
): Promise<LedgerCommit | undefined> {
  const { activity, ledger } = services;
  return ledger.commitChanges(async () => {
    const { homeCurrency } = ledger.getSettings();
    const earlierCurrency = (await activity.findHomeCurrency(commitId)) ?? homeCurrency;
    const version = earlierCurrency === homeCurrency ? record : addHomeCurrency(kind, record, earlierCurrency);
    if (kind === 'transaction') return planTransaction(services, version as Transaction, commitId);
    const restoredRecord = kind === 'account' ? adaptAccount(services, version as Account) : version;
    return {
      message: `Restore ${kind}`,
      records: planVersionChange(ledger, putRecord<RecordKind>(kind, restoredRecord)),
    };
  });
}
