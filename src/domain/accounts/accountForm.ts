import { parseFields, parseRequiredText } from '../forms';
import { getAbsoluteAmount, negateAmount } from '../money/amounts';
import { type DecimalMark, formatAmountInput, parseAmount } from '../money/parseAmount';
import type { Account } from '../records/schemas';

const MAX_NAME_LENGTH = 60;

export type AccountFields = Pick<Account, 'name' | 'type' | 'currency' | 'openingBalance' | 'openingDate'>;

export interface AccountFormValues extends Required<AccountFields> {
  /** A decimal keypad has no minus key, so the form asks for the sign separately. */
  isOwed: boolean;
}

export function toAccountFormValues(
  {
    name = '',
    type = 'bank',
    currency,
    openingBalance = '',
    openingDate = '',
  }: Pick<Account, 'currency'> & Partial<Account>,
  decimalMark: DecimalMark,
): AccountFormValues {
  const magnitude = formatAmountInput(getAbsoluteAmount(openingBalance), decimalMark);
  return { name, type, currency, openingBalance: magnitude, openingDate, isOwed: openingBalance.startsWith('-') };
}

/** An empty opening balance is zero. @throws FormError */
export function parseAccountForm(values: AccountFormValues, decimalMark: DecimalMark): AccountFields {
  const { type, currency, isOwed } = values;
  const { name, openingBalance } = parseFields({
    name: () => parseRequiredText(values.name, MAX_NAME_LENGTH),
    openingBalance: () => parseAmount(values.openingBalance.trim() || '0', currency, decimalMark),
  });
  const signedBalance = isOwed ? negateAmount(getAbsoluteAmount(openingBalance)) : openingBalance;
  return { name, type, currency, openingBalance: signedBalance, openingDate: values.openingDate || undefined };
}
