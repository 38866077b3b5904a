import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, ListRow, RowCard, Sheet, Stack, TextField } from '../../../components';
import type { Services } from '../../../domain/services';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useQuery } from '../../../hooks/useQuery';
import type { TransactionFieldProps } from './TransactionFormFields';

const SUGGESTION_COUNT = 8;

function listPayees({ transactions }: Services, search: string): string[] {
  return transactions.listPayees(search, SUGGESTION_COUNT);
}

function PayeeSuggestions({
  search,
  onSelect,
}: {
  search: string;
  onSelect(payee: string): void;
}): ReactElement | null {
  const payees = useQuery(listPayees, search);
  if (payees.length === 0) return null;
  return (
    <RowCard>
      {payees.map((payee) => (
        <ListRow key={payee} tile={{ icon: 'time' }} title={payee} onPress={() => onSelect(payee)} />
      ))}
    </RowCard>
  );
}

export function PayeeField({ control, isMissing }: TransactionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'payee' });
  const { openSheet, sheetProps } = useDisclosure();
  const fieldProps = { label: t('transactions.fields.payee'), value: field.value, error: fieldState.error?.message };

  function selectPayee(payee: string): void {
    field.onChange(payee);
    sheetProps.onClose();
  }

  return (
    <>
      <FieldRow
        {...fieldProps}
        icon="storefront-outline"
        placeholder={t('transactions.addPayee')}
        isMissing={isMissing}
        onPress={openSheet}
      />
      <Sheet
        {...sheetProps}
        title={fieldProps.label}
        isFullHeight
        footer={<Button label={t('common.actions.done')} onPress={sheetProps.onClose} />}
      >
        <Stack>
          <TextField
            {...fieldProps}
            label={t('transactions.payeeName')}
            autoFocus
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={field.onChange}
            onSubmitEditing={sheetProps.onClose}
          />
          <PayeeSuggestions search={field.value} onSelect={selectPayee} />
        </Stack>
      </Sheet>
    </>
  );
}
