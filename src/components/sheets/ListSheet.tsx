import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../theme';
import { CardItem } from '../layout/Card';
import { ListRow, type ListRowProps } from '../rows/ListRow';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

interface ListSheetProps<Item> {
  isOpen: boolean;
  title: string;
  hint?: string;
  items: readonly Item[];
  getRowProps(item: Item): ListRowProps;
  footer?: ReactNode;
  onClose(): void;
}

/** A sheet with a virtualized list of rows. */
export function ListSheet<Item>({ hint, items, getRowProps, ...sheetProps }: ListSheetProps<Item>): ReactElement {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <FlatList
        data={items}
        keyExtractor={(_, index) => String(index)}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hint ? (
            <Text color="secondaryText" style={styles.hint}>
              {hint}
            </Text>
          ) : null
        }
        renderItem={({ item, index }) => (
          <CardItem isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow {...getRowProps(item)} />
          </CardItem>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
