import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { Chip } from '../controls/Chip';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends Omit<TextFieldProps, 'prefix'> {
  currency: string;
  /** Adds a sign button, because the decimal keypad has no minus key. */
  isSigned?: boolean;
}

function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/** `value` is the text as typed. Read it with `parseAmount`. */
export function AmountField({ currency, isSigned, ...fieldProps }: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrencySymbol, getMoneyParts } = useFormatter();
  const zero = getMoneyParts(0, currency, { isAlwaysVisible: true });
  const signButton = isSigned && (
    <Chip
      label="+/−"
      tone="accent"
      accessibilityLabel={t('money.changeSign')}
      onPress={() => fieldProps.onChangeText(toggleSign(fieldProps.value))}
    />
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder={zero.integer + zero.fraction}
      prefix={getCurrencySymbol(currency)}
      trailing={signButton}
      {...fieldProps}
    />
  );
}
