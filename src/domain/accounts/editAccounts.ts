import { MAX_DATE } from '../dates/calendar';
import { AppError } from '../errors';
import { deleteRecord, getRecord, putRecord } from '../ledger/changes';
import type { LedgerCommit } from '../ledger/ledger';
import type { Account } from '../records/schemas';
import type { Services } from '../services';
import type { AccountFields } from './accountForm';
import { getBalance } from './balances';

export function hasTransactions({ accounts }: Pick<Services, 'accounts'>, accountId: string): boolean {
  return accounts.listUsedAccountIds().includes(accountId);
}

/** @throws AppError `accounts.currencyLocked` if `account` has transactions and another currency than `currency`. */
export function assertCurrencyAllowed(
  services: Pick<Services, 'accounts'>,
  account: Account | undefined,
  currency: string,
): void {
  if (account && account.currency !== currency && hasTransactions(services, account.id)) {
    throw new AppError('accounts.currencyLocked');
  }
}

/** Creates or updates the account with `id`. @throws AppError `accounts.currencyLocked` */
export function saveAccount(
  services: Pick<Services, 'accounts' | 'ledger'>,
  { id, fields }: { id: string; fields: AccountFields },
): Promise<LedgerCommit | undefined> {
  const { ledger } = services;
  return ledger.commitChanges(() => {
    const original = ledger.findRecord('account', id);
    assertCurrencyAllowed(services, original, fields.currency);
    return {
      message: `${original ? 'Edit' : 'Add'} account ${fields.name}`,
      records: [putRecord('account', { id, archived: false, ...original, ...fields })],
    };
  });
}

/** The balance must be zero today and stay so, with no transaction awaiting a rate. */
export function canArchiveAccount(services: Pick<Services, 'accounts' | 'today'>, account: Account): boolean {
  return [services.today.getState().date, MAX_DATE]
    .map((date) => getBalance(services, account, date))
    .every(({ amountMinor, pendingCount }) => amountMinor === 0 && pendingCount === 0);
}

/** @throws AppError `accounts.balanceNotZero` */
export function setAccountArchived(
  services: Pick<Services, 'accounts' | 'ledger' | 'today'>,
  { id, archived }: Pick<Account, 'id' | 'archived'>,
): Promise<LedgerCommit | undefined> {
  return services.ledger.commitChanges(() => {
    const account = getRecord(services.ledger, 'account', id);
    if (archived && !canArchiveAccount(services, account)) throw new AppError('accounts.balanceNotZero');
    return {
      message: `${archived ? 'Archive' : 'Unarchive'} account ${account.name}`,
      records: [putRecord('account', { ...account, archived })],
    };
  });
}

/** @throws AppError `accounts.inUse` if a transaction or a bill names the account. */
export function deleteAccount(
  services: Pick<Services, 'accounts' | 'ledger'>,
  id: string,
): Promise<LedgerCommit | undefined> {
  const { ledger } = services;
  return ledger.commitChanges(() => {
    const hasBills = ledger.listRecords('bill').some(({ accountId }) => accountId === id);
    if (hasBills || hasTransactions(services, id)) throw new AppError('accounts.inUse');
    return {
      message: `Delete account ${getRecord(ledger, 'account', id).name}`,
      records: [deleteRecord('account', id)],
    };
  });
}
