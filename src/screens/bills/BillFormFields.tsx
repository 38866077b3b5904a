import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CurrencyPicker,
  FormChoiceField,
  FormDateField,
  FormHeroAmountField,
  FormTextField,
  RowCard,
} from '../../components';
import type { BillFormValues } from '../../domain/bills/billForm';
import { BILL_REPEATS, MAX_REMIND_DAYS_BEFORE } from '../../domain/records/schemas';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLookups } from '../../hooks/useLookups';
import { useAccountOptions } from '../accounts/accountOptions';
import { toCategoryOption, useCategoryOptions } from '../categories/categoryOptions';
import { useReminderTime } from './useReminderTime';

interface BillFormFieldsProps {
  control: Control<BillFormValues>;
  isAmountFocused: boolean;
}

export function BillFormFields({ control, isAmountFocused }: BillFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryLabel, homeCurrency } = useLookups();
  const currencySheet = useDisclosure();
  const time = useReminderTime();
  const currency = useController({ control, name: 'currency' }).field;
  const [accountId, categoryId] = useWatch({ control, name: ['accountId', 'categoryId'] });
  const accountOptions = [
    { value: '', label: t('bills.fields.noAccount'), tile: { icon: 'wallet' } },
    ...useAccountOptions(accountId),
  ];
  const categoryOptions = [
    toCategoryOption({ ...getCategoryLabel(undefined), id: '' }),
    ...useCategoryOptions('expense', categoryId),
  ];

  return (
    <>
      <FormHeroAmountField
        control={control}
        name="amount"
        label={t('money.amount')}
        currency={currency.value}
        autoFocus={isAmountFocused}
        onCurrencyPress={currencySheet.openSheet}
      />
      <FormTextField
        control={control}
        name="payee"
        label={t('transactions.fields.payee')}
        placeholder={t('bills.fields.payeeExample')}
        autoCapitalize="words"
      />
      <RowCard>
        <FormDateField control={control} name="dueDate" label={t('bills.fields.dueDate')} />
        <FormChoiceField
          control={control}
          name="repeat"
          icon="repeat"
          label={t('bills.fields.repeat')}
          options={BILL_REPEATS.map((value) => ({ value, label: t(`bills.repeats.${value}`) }))}
        />
        <FormChoiceField
          control={control}
          name="accountId"
          icon="wallet-outline"
          label={t('transactions.fields.account')}
          options={accountOptions}
        />
        <FormChoiceField
          control={control}
          name="categoryId"
          icon="pricetag-outline"
          label={t('transactions.fields.category')}
          options={categoryOptions}
        />
      </RowCard>
      <FormTextField
        control={control}
        name="remindDaysBefore"
        inputMode="numeric"
        selectTextOnFocus
        label={t('bills.fields.remindDaysBefore')}
        hint={t('bills.fields.remindHint', { limit: MAX_REMIND_DAYS_BEFORE, time })}
      />
      <CurrencyPicker
        {...currencySheet.sheetProps}
        value={currency.value}
        suggestedCurrencies={[homeCurrency]}
        onSelect={currency.onChange}
      />
    </>
  );
}
