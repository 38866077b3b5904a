import { useState } from 'react';

import { isSameValue } from '../domain/records/userFields';
import type { TransactionFilter, TransactionListItem } from '../domain/transactions/queries';
import { useDataVersion } from './useQuery';
import { useServices } from './useServices';

const PAGE_SIZE = 50;

export interface TransactionPages {
  items: TransactionListItem[];
  loadNextPage(): void;
}

interface LoadedPages {
  filterKey: string;
  dataVersion: string;
  items: TransactionListItem[];
}

/** Loads the matching transactions a page at a time. After a change it reloads as many as were loaded. */
export function useTransactionPages(filter: TransactionFilter): TransactionPages {
  const { transactions } = useServices();
  const dataVersion = useDataVersion();
  const filterKey = JSON.stringify(filter);

  /** An unchanged item keeps its identity, so that its row does not render again. */
  function loadPages(previousItems: readonly TransactionListItem[]): LoadedPages {
    const previousById = new Map(previousItems.map((item) => [item.id, item]));
    const items = transactions
      .listTransactions({ filter, limit: Math.max(PAGE_SIZE, previousItems.length) })
      .map((item) => {
        const previousItem = previousById.get(item.id);
        return previousItem && isSameValue(previousItem, item) ? previousItem : item;
      });
    return { filterKey, dataVersion, items };
  }

  const [pages, setPages] = useState(() => loadPages([]));
  const { items } = pages;
  if (pages.filterKey !== filterKey) setPages(loadPages([]));
  else if (pages.dataVersion !== dataVersion) setPages(loadPages(items));

  return {
    items,
    loadNextPage() {
      const nextItems = transactions.listTransactions({ filter, limit: PAGE_SIZE, after: items.at(-1) });
      if (nextItems.length > 0) setPages({ ...pages, items: [...items, ...nextItems] });
    },
  };
}
