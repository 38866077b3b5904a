import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MoneyOptions } from '../../domain/money/formatMoney';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName, TextVariant } from '../../theme';
import { Text } from './Text';

export interface MoneyProps extends MoneyOptions {
  minorUnits: number;
  currency: string;
  /** Defaults to `positive` for an amount that shows a plus sign. */
  color?: ColorName;
}

export function getAmountColor({ color, sign, minorUnits }: MoneyProps): ColorName | undefined {
  return color ?? (sign === 'always' && minorUnits > 0 ? 'positive' : undefined);
}

export function Amount({ variant = 'bodyStrong', ...money }: MoneyProps & { variant?: TextVariant }): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <Text variant={variant} color={getAmountColor(money)} numberOfLines={1} style={styles.amount}>
      {formatMoney(money.minorUnits, money.currency, money)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
