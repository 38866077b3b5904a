import { useState } from 'react';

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

  function loadPages(minItemCount: number): LoadedPages {
    return {
      filterKey,
      dataVersion,
      items: transactions.listTransactions({ filter, limit: Math.max(PAGE_SIZE, minItemCount) }),
    };
  }

  const [pages, setPages] = useState(() => loadPages(0));
  const { items } = pages;
  if (pages.filterKey !== filterKey) setPages(loadPages(0));
  else if (pages.dataVersion !== dataVersion) setPages(loadPages(items.length));

  return {
    items,
    loadNextPage() {
      const nextItems = transactions.listTransactions({ filter, limit: PAGE_SIZE, after: items.at(-1) });
      if (nextItems.length > 0) setPages({ ...pages, items: [...items, ...nextItems] });
    },
  };
}
