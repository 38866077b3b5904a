import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, FormAmountField, FormTextField, RowCard, Sheet, Stack, Text } from '../../components';
import type { TransactionFormValues } from '../../domain/transactions/transactionForm';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLookups } from '../../hooks/useLookups';

/** Lets the user replace the official rate with the amount that was charged, or with a rate of their own. */
export function ConversionFields({ control }: { control: Control<TransactionFormValues> }): ReactElement | null {
  const { t } = useTranslation();
  const { findAccount, homeCurrency } = useLookups();
  const { openSheet, sheetProps } = useDisclosure();
  const [accountId, accountAmount, currency, rate] = useWatch({
    control,
    name: ['accountId', 'accountAmount', 'currency', 'rate'],
  });
  const { errors } = useFormState({ control });
  const account = findAccount(accountId);
  const foreignAccount = account?.currency === currency ? undefined : account;
  if (!foreignAccount && currency === homeCurrency) return null;

  const isCharged = !!foreignAccount && accountAmount.trim() !== '';
  const isOwnRate = currency !== homeCurrency && rate.trim() !== '';
  const sources = [isCharged && t('rates.sources.charged'), isOwnRate && t('rates.sources.user')];
  return (
    <>
      <RowCard>
        <FieldRow
          icon="swap-horizontal-outline"
          label={t('rates.exchangeRate')}
          value={sources.find(Boolean) || undefined}
          placeholder={t('rates.form.official')}
          error={(errors.accountAmount ?? errors.rate)?.message}
          onPress={openSheet}
        />
      </RowCard>
      <Sheet
        {...sheetProps}
        title={t('rates.exchangeRate')}
        footer={<Button label={t('common.actions.done')} onPress={sheetProps.onClose} />}
      >
        <Stack>
          <Text color="secondaryText">{t('rates.form.explanation')}</Text>
          {foreignAccount && (
            <FormAmountField
              control={control}
              name="accountAmount"
              label={t('rates.form.charged', { account: foreignAccount.name })}
              currency={foreignAccount.currency}
            />
          )}
          {currency !== homeCurrency && (
            <FormTextField
              control={control}
              name="rate"
              label={t('rates.form.ownRate', { currency, homeCurrency })}
              placeholder={t('common.fields.optional')}
              inputMode="decimal"
            />
          )}
        </Stack>
      </Sheet>
    </>
  );
}
