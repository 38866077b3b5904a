import { AppError } from '../errors';
import { getRecord, NO_CHANGES, putRecord } from '../ledger/changes';
import type { LedgerCommit } from '../ledger/ledger';
import { fromMinorUnits } from '../money/amounts';
import { getConversionContext } from '../rates/convertTransaction';
import type { Services } from '../services';
import { buildTransaction } from '../transactions/editTransactions';
import { getBalance } from './balances';

/**
 * Files an adjustment that brings today's balance to `actualMinor`, unless it is there already.
 *
 * @throws AppError `accounts.balanceIncomplete` while a rate is pending, since the adjustment would later be wrong.
 */
export function reconcileAccount(
  services: Pick<Services, 'accounts' | 'clock' | 'cryptography' | 'ledger' | 'preferences' | 'rates' | 'today'>,
  { accountId, actualMinor }: { accountId: string; actualMinor: number },
): Promise<LedgerCommit | undefined> {
  const { cryptography, ledger, today } = services;
  return ledger.commitChanges(() => {
    const account = getRecord(ledger, 'account', accountId);
    const { date } = today.getState();
    const { amountMinor, pendingCount } = getBalance(services, account, date);
    if (pendingCount > 0) throw new AppError('accounts.balanceIncomplete');
    if (account.openingDate && account.openingDate > date) throw new AppError('accounts.notOpenYet');
    if (amountMinor === actualMinor) return NO_CHANGES;

    const { currency } = account;
    const amount = fromMinorUnits(actualMinor - amountMinor, currency);
    const adjustment = buildTransaction(
      services,
      {
        id: cryptography.createId(),
        kind: 'adjustment',
        date,
        payee: '',
        amount,
        currency,
        accountId,
        source: 'manual',
      },
      getConversionContext(services),
    );
    return { message: `Reconcile account ${account.name}`, records: [putRecord('transaction', adjustment)] };
  });
}
