import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Stack, type StackProps } from './Stack';

export function Card({ style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <Stack padding="lg" style={[styles.surface, styles.top, styles.bottom, style]} {...props} />;
}

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.insetDivider]} />;
}

/** A card with a divider between its direct children. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="none" padding="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list, so that consecutive rows look like one `RowCard`. */
export function CardItem({ isFirst, isLast, children }: CardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.top, isLast && styles.bottom]}>
      {children}
      {!isLast && <Divider isInset />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.card, overflow: 'hidden' },
  top: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  bottom: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
  divider: { height: 1, backgroundColor: colors.divider },
  insetDivider: { marginHorizontal: SPACING.lg },
}));
