import { createYielder } from '../scheduling';
import type { Services } from '../services';
import type { TransactionFilter, TransactionListItem } from './queries';

const PAGE_SIZE = 200;

/** Lists every transaction that matches `filter`, newest first, and yields to the UI thread between pages. */
export async function listTransactionIds(
  { transactions }: Pick<Services, 'transactions'>,
  filter: TransactionFilter,
): Promise<string[]> {
  const ids: string[] = [];
  const yieldIfDue = createYielder();
  let page: TransactionListItem[] = [];
  do {
    page = transactions.listTransactions({ filter, limit: PAGE_SIZE, after: page.at(-1) });
    ids.push(...page.map(({ id }) => id));
    await yieldIfDue();
  } while (page.length === PAGE_SIZE);
  return ids;
}
