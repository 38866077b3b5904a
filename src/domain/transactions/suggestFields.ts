import { groupItems } from '../collections';
import type { Services } from '../services';
import type { TransactionType } from './effects';

const HISTORY_LENGTH = 5;
const RECENT_TRANSACTION_COUNT = 20;

export interface SuggestionRequest {
  payee: string;
  type: TransactionType;
  currency: string;
}

/** The empty string is "no suggestion". */
export interface SuggestedFields {
  /** The spelling that the ledger already uses for this payee. */
  payee: string;
  accountId: string;
  categoryId: string;
}

/** Of equally frequent ids, the earliest in `ids` wins. */
function findMostFrequentId(ids: (string | null)[], allowedRecords: readonly { id: string }[]): string | undefined {
  const allowedIds = ids.filter((id): id is string => allowedRecords.some((record) => record.id === id));
  const groups = [...groupItems(allowedIds, (id) => id).values()];
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest), [])[0];
}

/** Suggests from the payee's latest transactions. Without any, the account is the one most in use lately. */
export function suggestFields(
  { ledger, transactions }: Pick<Services, 'ledger' | 'transactions'>,
  { payee, type, currency }: SuggestionRequest,
): SuggestedFields {
  const types: TransactionType[] = type === 'refund' ? ['expense', 'refund'] : [type];
  const history = payee.trim()
    ? transactions.listTransactions({ filter: { payee, types }, limit: HISTORY_LENGTH })
    : [];
  const categories = ledger.listRecords('category').filter(({ archived }) => !archived);
  const openAccounts = ledger.listRecords('account').filter(({ archived }) => !archived);

  function findUsualAccountId(): string | undefined {
    const candidates =
      [currency, ledger.getSettings().homeCurrency]
        .map((code) => openAccounts.filter((account) => account.currency === code))
        .find((accounts) => accounts.length > 0) ?? openAccounts;
    const recentItems = transactions.listTransactions({ filter: {}, limit: RECENT_TRANSACTION_COUNT });
    return (
      findMostFrequentId(
        recentItems.map(({ accountId }) => accountId),
        candidates,
      ) ?? candidates[0]?.id
    );
  }

  return {
    payee: history[0]?.payee ?? payee,
    accountId:
      findMostFrequentId(
        history.map(({ accountId }) => accountId),
        openAccounts,
      ) ??
      findUsualAccountId() ??
      '',
    categoryId:
      findMostFrequentId(
        history.map(({ categoryId }) => categoryId),
        categories,
      ) ?? '',
  };
}
