// What a transaction does to totals and balances. Every figure in the app is a sum of these entries.
import { allocateMinorUnits, toMinorUnits, getAbsoluteAmount } from '../money/amounts';
import type { LedgerSettings, Transaction } from '../records/schemas';

export const NO_CATEGORY_ID = '';
export const TRANSACTION_TYPES = ['expense', 'income', 'refund', 'transfer', 'adjustment'] as const;

export type TransactionType = (typeof TRANSACTION_TYPES)[number];
export type Flow = 'spending' | 'income';

/** The facts outside a transaction's own file on which its effects depend. */
export interface LedgerContext {
  /** Undefined until the ledger has a valid `ledger.json`. */
  settings: LedgerSettings | undefined;
  accountCurrencies: ReadonlyMap<string, string>;
}

export interface CategoryEntry {
  categoryId: string;
  flow: Flow;
  homeMinor: number | null;
}

export interface AccountEntry {
  accountId: string;
  amountMinor: number | null;
}

/** A null amount awaits a rate. */
export interface TransactionEffects {
  type: TransactionType;
  amountMinor: number;
  homeMinor: number | null;
  categoryEntries: CategoryEntry[];
  accountEntries: AccountEntry[];
}

export function getTransactionType({ kind, amount }: Pick<Transaction, 'kind' | 'amount'>): TransactionType {
  return kind ?? (amount.startsWith('-') ? 'expense' : 'income');
}

/** Returns the amount in minor units of `homeCurrency`, or null if it has not been converted to that currency. */
export function getHomeMinor(transaction: Transaction, homeCurrency: string): number | null {
  if (transaction.currency === homeCurrency) return toMinorUnits(transaction.amount, homeCurrency);
  if (transaction.homeAmount === null || (transaction.homeCurrency ?? homeCurrency) !== homeCurrency) return null;
  // `amount` gives the direction, because a hand-written file may state `homeAmount` without its sign.
  const sign = transaction.amount.startsWith('-') ? '-' : '';
  const homeMinor = toMinorUnits(sign + getAbsoluteAmount(transaction.homeAmount), homeCurrency);
  return Number.isSafeInteger(homeMinor) ? homeMinor : null;
}

function listCategoryEntries(transaction: Transaction, homeMinor: number | null): CategoryEntry[] {
  const { kind, splits } = transaction;
  if (kind === 'transfer' || kind === 'adjustment') return [];
  const lines = splits?.length ? splits : [transaction];
  const isDivided = homeMinor !== null && lines.length > 1;
  const shares = isDivided
    ? allocateMinorUnits(
        homeMinor,
        lines.map(({ amount }) => amount),
      )
    : [homeMinor];
  return lines.map(({ categoryId, amount }, index) => ({
    categoryId: categoryId ?? NO_CATEGORY_ID,
    flow: kind === 'refund' || amount.startsWith('-') ? 'spending' : 'income',
    homeMinor: shares[index] ?? null,
  }));
}

/** An account that the ledger lacks has no known currency, so its entries are in the home currency. */
function listAccountEntries(
  { accountId, accountAmount, currency, transfer }: Transaction,
  { accountCurrencies, settings }: LedgerContext,
  { amountMinor, homeMinor }: Pick<TransactionEffects, 'amountMinor' | 'homeMinor'>,
): AccountEntry[] {
  function getMinorUnits(accountCurrency: string | undefined, statedAmount: string | undefined): number | null {
    if (accountCurrency === undefined) return homeMinor;
    if (statedAmount !== undefined) return toMinorUnits(statedAmount, accountCurrency);
    if (accountCurrency === currency) return amountMinor;
    return accountCurrency === settings?.homeCurrency ? homeMinor : null;
  }

  function buildEntry(entryAccountId: string, statedAmount: string | undefined, sign: number): AccountEntry {
    const minorUnits = getMinorUnits(accountCurrencies.get(entryAccountId), statedAmount);
    return { accountId: entryAccountId, amountMinor: minorUnits && Math.abs(minorUnits) * sign };
  }

  const sign = amountMinor > 0 ? 1 : -1;
  const isForeign = accountCurrencies.get(accountId) !== currency;
  const ownEntry = buildEntry(accountId, isForeign ? accountAmount : undefined, sign);
  if (!transfer) return [ownEntry];
  // Another device may have changed the other account's currency while it was still unused.
  const isStale = transfer.currency && transfer.currency !== accountCurrencies.get(transfer.accountId);
  return [ownEntry, buildEntry(transfer.accountId, isStale ? undefined : transfer.amount, -sign)];
}

export function computeEffects(transaction: Transaction, context: LedgerContext): TransactionEffects {
  const amountMinor = toMinorUnits(transaction.amount, transaction.currency);
  const homeMinor = context.settings ? getHomeMinor(transaction, context.settings.homeCurrency) : null;
  return {
    type: getTransactionType(transaction),
    amountMinor,
    homeMinor,
    categoryEntries: listCategoryEntries(transaction, homeMinor),
    accountEntries: listAccountEntries(transaction, context, { amountMinor, homeMinor }),
  };
}
