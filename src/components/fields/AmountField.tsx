import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends Omit<TextFieldProps, 'prefix'> {
  currency: string;
}

/** `value` is the text as typed. Read it with `parseAmount`. */
export function AmountField({ currency, ...fieldProps }: AmountFieldProps): ReactElement {
  const { getCurrencySymbol, getMoneyParts } = useFormatter();
  const zero = getMoneyParts(0, currency, { isAlwaysVisible: true });
  return (
    <TextField
      inputMode="decimal"
      placeholder={zero.integer + zero.fraction}
      prefix={getCurrencySymbol(currency)}

      {...fieldProps}
    />
  );
}
