import type { ReactElement } from 'react';

import { ErrorState, Header, ListScreen, SkeletonRows, Stack } from '../../components';
import type { Pages } from '../../hooks/usePages';

interface PagedListScreenProps<Item> {
  title: string;
  pages: Pages<Item>;
  listHeader?: ReactElement;
  renderItem(item: Item, index: number): ReactElement | null;
}

export function PagedListScreen<Item>({
  title,
  pages,
  listHeader,
  renderItem,
}: PagedListScreenProps<Item>): ReactElement {
  const { items, isComplete, error, loadMore } = pages;
  const footer = (
    <Stack paddingVertical="md">
      {error ? <ErrorState error={error} onRetry={loadMore} /> : <SkeletonRows rowCount={items.length > 0 ? 1 : 5} />}
    </Stack>
  );
  return (
    <ListScreen
      header={<Header title={title} />}
      ListHeaderComponent={listHeader}
      ListFooterComponent={isComplete ? undefined : footer}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={1}
    />
  );
}
