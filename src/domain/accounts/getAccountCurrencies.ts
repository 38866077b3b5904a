import type { Ledger } from '../ledger/ledger';

/** Returns the currency of each account by its id. */
export function getAccountCurrencies(ledger: Pick<Ledger, 'listRecords'>): Map<string, string> {
  return new Map(ledger.listRecords('account').map(({ id, currency }) => [id, currency]));
}
