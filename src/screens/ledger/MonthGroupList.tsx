import { type ReactElement, useMemo, useState } from 'react';
import { type RefreshControlProps, View } from 'react-native';

import { CardItem, ListScreen } from '../../components';
import { groupItems } from '../../domain/collections';
import { getMonthOfDate } from '../../domain/dates/months';
import type { TransactionListItem } from '../../domain/transactions/queries';
import { useLookups } from '../../hooks/useLookups';
import type { TransactionPages } from '../../hooks/useTransactionPages';
import { createThemedStyles } from '../../theme';

export interface ListFrameProps {
  header: ReactElement;
  listHeader: ReactElement;
  emptyState: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
}

interface MonthGroupListProps extends ListFrameProps {
  pages: TransactionPages;
  renderMonthHeader(month: string): ReactElement;
  renderRow(transaction: TransactionListItem): ReactElement;
}

type ListItem =
  | { type: 'month'; month: string }
  | { type: 'transaction'; transaction: TransactionListItem; isFirst: boolean; isLast: boolean };

function buildListItems(transactions: TransactionListItem[], monthStartDay: number): ListItem[] {
  const groups = groupItems(transactions, ({ date }) => getMonthOfDate(date, monthStartDay));
  return [...groups].flatMap(([month, group]): ListItem[] => [
    { type: 'month', month },
    ...group.map((transaction, index): ListItem => ({
      type: 'transaction',
      transaction,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  ]);
}

/** A screen of paged transactions: one card for each month, under a sticky header. */
export function MonthGroupList({
  pages,
  renderMonthHeader,
  renderRow,
  listHeader,
  emptyState,
  ...screenProps
}: MonthGroupListProps): ReactElement {
  const styles = useStyles();
  const { monthStartDay } = useLookups();
  const [isScrolled, setIsScrolled] = useState(false);
  const items = useMemo(() => buildListItems(pages.items, monthStartDay), [pages.items, monthStartDay]);
  const headerIndices = useMemo(() => items.flatMap(({ type }, index) => (type === 'month' ? [index] : [])), [items]);

  return (
    <ListScreen
      {...screenProps}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyState}
      data={items}
      keyExtractor={(item) => (item.type === 'month' ? `month:${item.month}` : item.transaction.id)}
      getItemType={({ type }) => type}
      // A list that changed while covered has no layout, and would pin a header over the summary until it scrolls.
      stickyHeaderIndices={isScrolled ? headerIndices : undefined}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}

      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={2}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <View style={styles.monthHeader}>{renderMonthHeader(item.month)}</View>
        ) : (
          <CardItem isFirst={item.isFirst} isLast={item.isLast}>
            {renderRow(item.transaction)}
          </CardItem>
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  monthHeader: { backgroundColor: colors.page },
}));
