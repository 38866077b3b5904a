import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { useDisclosure } from '../../hooks/useDisclosure';
import { FieldRow } from '../rows/FieldRow';
import type { PickerOption } from '../sheets/OptionList';
import { MultiPickerSheet } from '../sheets/PickerSheet';
import type { IconName } from '../text/Icon';

interface FormMultiChoiceFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string[]>;
  label: string;
  icon: IconName;
  placeholder: string;
  options: readonly PickerOption<string>[];
  emptyMessage?: string;
  searchLabel?: string;
  /** Lets the user add the search text as a new value. */
  isCreatable?: boolean;
}

export function FormMultiChoiceField<Values extends FieldValues>(
  props: FormMultiChoiceFieldProps<Values>,
): ReactElement {
  const { control, name, label, icon, placeholder, isCreatable, ...optionSource } = props;
  const { field, fieldState } = useController({ control, name });
  const { openSheet, sheetProps } = useDisclosure();
  const values: string[] = field.value;
  const labels = props.options.filter(({ value }) => values.includes(value)).map((option) => option.label);

  return (
    <>
      <FieldRow
        label={label}
        icon={icon}
        value={labels.join(', ')}
        placeholder={placeholder}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <MultiPickerSheet
        {...sheetProps}
        {...optionSource}
        title={label}
        values={values}
        onChange={field.onChange}
        onCreate={isCreatable ? (text) => field.onChange([...values, text]) : undefined}
      />
    </>
  );
}
