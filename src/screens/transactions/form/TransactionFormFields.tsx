import type { ReactElement, ReactNode } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CurrencyPicker,
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormHeroAmountField,
  FormMultiChoiceField,
  RowCard,
  SegmentedControl,
} from '../../../components';
import type { Transaction } from '../../../domain/records/schemas';
import { hasCategory, isOutflow, type TransactionFormValues } from '../../../domain/transactions/transactionForm';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLookups } from '../../../hooks/useLookups';
import { useAccountOptions } from '../../accounts/accountOptions';
import { ConversionFields } from '../../rates/ConversionFields';
import { useConversionHint } from '../../rates/useConversionHint';
import { CategoryField } from './CategoryField';
import { NoteField } from './NoteField';
import { PayeeField } from './PayeeField';
import { useConversionReset } from './useConversionReset';
import { useTagOptions } from './useTagOptions';

const SELECTABLE_TYPES = ['expense', 'income', 'refund', 'transfer'] as const;

export interface TransactionFieldProps {
  control: Control<TransactionFormValues>;
  isMissing?: boolean;
}

interface TransactionFormFieldsProps {
  control: Control<TransactionFormValues>;
  /** The fields that a reader could not find, which are highlighted. */
  missingFields?: readonly (keyof TransactionFormValues)[];
  /** The transaction that is being edited. */
  original?: Transaction;
  isAmountFocused?: boolean;
  /** Shown after the main fields, before the rarely used ones. */
  children?: ReactNode;
}

export function TransactionFormFields({
  control,
  missingFields = [],
  original,
  isAmountFocused,
  children,
}: TransactionFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { accounts, findAccount, homeCurrency } = useLookups();
  const values = useWatch({ control }) as TransactionFormValues;
  const { type, currency } = values;
  const typeField = useController({ control, name: 'type' }).field;
  const currencyField = useController({ control, name: 'currency' }).field;
  const { errors } = useFormState({ control, name: 'payee' });
  useConversionReset(control);
  const currencySheet = useDisclosure();
  const accountOptions = useAccountOptions(values.accountId);
  const transferAccountOptions = useAccountOptions(values.transferAccountId);
  const isTransfer = type === 'transfer';
  const direction = isOutflow(type, original) ? 'outflow' : 'inflow';
  const [ownSide, otherSide] = direction === 'outflow' ? (['from', 'to'] as const) : (['to', 'from'] as const);
  const transferAccount = isTransfer ? findAccount(values.transferAccountId) : undefined;
  const getFieldProps = (name: keyof TransactionFormValues): TransactionFieldProps => ({
    control,
    isMissing: missingFields.includes(name),
  });

  return (
    <>
      {type !== 'adjustment' && (
        <SegmentedControl
          label={t('transactions.fields.type')}
          options={SELECTABLE_TYPES.map((value) => ({ value, label: t(`transactions.types.${value}`) }))}
          value={type}
          onChange={typeField.onChange}
        />
      )}
      <FormHeroAmountField
        {...getFieldProps('amount')}
        name="amount"
        label={t('money.amount')}
        currency={currency}
        direction={isTransfer ? undefined : direction}
        hint={useConversionHint(values, original)}
        autoFocus={isAmountFocused}
        isCurrencyMissing={missingFields.includes('currency')}
        onCurrencyPress={currencySheet.openSheet}
      />
      <RowCard>
        {(!isTransfer || errors.payee) && <PayeeField {...getFieldProps('payee')} />}
        <FormDateField {...getFieldProps('date')} name="date" label={t('transactions.fields.date')} />
        <FormChoiceField
          control={control}
          name="accountId"
          icon="wallet-outline"
          label={t(`transactions.fields.${isTransfer ? ownSide : 'account'}`)}
          options={accountOptions}
          emptyMessage={t('transactions.noAccounts')}
        />
        {isTransfer && (
          <FormChoiceField
            control={control}
            name="transferAccountId"
            icon="arrow-forward-outline"
            label={t(`transactions.fields.${otherSide}`)}
            options={transferAccountOptions}
          />
        )}
        {hasCategory(type) && <CategoryField {...getFieldProps('categoryId')} />}
        <NoteField control={control} />
      </RowCard>
      {transferAccount && transferAccount.currency !== currency && (
        <FormAmountField
          control={control}
          name="transferAmount"
          label={t('transactions.fields.transferAmount', { account: transferAccount.name })}
          currency={transferAccount.currency}
        />
      )}
      {children}
      <RowCard>
        <FormMultiChoiceField
          control={control}
          name="tags"
          icon="bookmark-outline"
          label={t('transactions.fields.tags')}
          placeholder={t('common.fields.optional')}
          options={useTagOptions(values.tags)}
          searchLabel={t('transactions.tagSearch')}
          emptyMessage={t('transactions.noTags')}
          isCreatable
        />
      </RowCard>
      <ConversionFields control={control} />
      <CurrencyPicker
        {...currencySheet.sheetProps}
        value={currency}
        suggestedCurrencies={[currency, homeCurrency, ...accounts.map((account) => account.currency)]}
        onSelect={currencyField.onChange}
      />
    </>
  );
}
