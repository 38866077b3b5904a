import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { joinMoneyParts } from '../../domain/money/formatMoney';
import { useFormatter } from '../../hooks/useFormatter';
import { type ColorName, useTheme } from '../../theme';
import { getAmountColor, type MoneyProps } from './Amount';
import { type AmountSize, useFittedAmountStyle } from './useFittedAmountStyle';

const FRACTION_SCALE = 0.62;
const FRACTION_COLORS: Partial<Record<ColorName, ColorName>> = {
  text: 'secondaryText',
  onSummary: 'onSummarySecondary',
};

/** A headline amount with a smaller fraction. It shrinks with its length and never wraps. */
export function LargeAmount({ size = 'large', ...money }: MoneyProps & { size?: AmountSize }): ReactElement {
  const { colors } = useTheme();
  const parts = useFormatter().getMoneyParts(money.minorUnits, money.currency, money);
  const style = useFittedAmountStyle(size, joinMoneyParts(parts).length);
  const color = getAmountColor(money) ?? 'text';
  const fractionStyle = {
    color: colors[FRACTION_COLORS[color] ?? color],
    fontSize: Math.round(style.fontSize * FRACTION_SCALE),
    letterSpacing: 0,
  };
  return (
    <NativeText allowFontScaling={false} numberOfLines={1} style={[style, { color: colors[color] }]}>
      {parts.sign + parts.prefix + parts.integer}
      <NativeText allowFontScaling={false} style={fractionStyle}>
        {parts.fraction + parts.suffix}
      </NativeText>
    </NativeText>
  );
}
