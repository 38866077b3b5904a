import { useEffect, useState } from 'react';

import type { Page } from '../domain/activity/services';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** How many more items each request for more asks for. Pages may be smaller, or empty. */
const ITEM_COUNT_STEP = 20;

export interface Pages<Item> {
  items: Item[];
  isComplete: boolean;
  error: unknown;
  /** Also retries after an error. */
  loadMore(): void;
}

/** Loads pages in the background until enough items are there, and again after a commit. `loadPage` must be stable. */
export function usePages<Item, Cursor>(
  loadPage: (cursor: Cursor | undefined) => Promise<Page<Item, Cursor>>,
): Pages<Item> {
  const [loaded, setLoaded] = useState<Page<Item, Cursor>>();
  const [requestedCount, setRequestedCount] = useState(ITEM_COUNT_STEP);
  const [error, setError] = useState<unknown>();
  const { revision } = useObservable(useServices().ledger);
  const [loadedRevision, setLoadedRevision] = useState(revision);
  if (revision !== loadedRevision) {
    setLoadedRevision(revision);
    setLoaded(undefined);
  }

  const items = loaded?.items ?? [];
  const isComplete = loaded !== undefined && loaded.next === undefined;
  const isPageNeeded = !isComplete && !error && items.length < requestedCount;

  useEffect(() => {
    if (!isPageNeeded) return undefined;
    let isCurrent = true;
    loadPage(loaded?.next).then(
      (page) => isCurrent && setLoaded({ items: [...(loaded?.items ?? []), ...page.items], next: page.next }),
      (cause: unknown) => isCurrent && setError(cause),
    );
    return () => {
      isCurrent = false;
    };
  }, [isPageNeeded, loadPage, loaded]);

  return {
    items,
    isComplete,
    error,
    loadMore() {
      setError(undefined);
      setRequestedCount(items.length + ITEM_COUNT_STEP);
    },
  };
}
