import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, Sheet, TextField } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { TransactionFieldProps } from './TransactionFormFields';

export function NoteField({ control }: TransactionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'note' });
  const { openSheet, sheetProps } = useDisclosure();
  const label = t('transactions.fields.note');
  const error = fieldState.error?.message;

  return (
    <>
      <FieldRow
        icon="create-outline"
        label={label}
        value={field.value}
        placeholder={t('common.fields.optional')}
        error={error}
        onPress={openSheet}
      />
      <Sheet
        {...sheetProps}
        title={label}
        footer={<Button label={t('common.actions.done')} onPress={sheetProps.onClose} />}
      >
        <TextField
          label={t('transactions.notePrompt')}
          value={field.value}
          error={error}
          autoFocus
          multiline
          onChangeText={field.onChange}
        />
      </Sheet>
    </>
  );
}
