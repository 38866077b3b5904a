import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { FieldRow, type FieldRowProps } from '../rows/FieldRow';
import type { OptionSourceProps } from '../sheets/OptionList';
import { PickerSheet } from '../sheets/PickerSheet';

export interface ChoiceFieldProps<Value>
  extends
    Omit<FieldRowProps, 'children' | 'onPress' | 'value'>,
    Pick<OptionSourceProps<Value>, 'emptyMessage' | 'isSearchable' | 'options'> {
  value?: Value | null;
  onChange(value: Value): unknown;
}

/** A field row that opens a picker. Without a selected option or a `placeholder`, it shows as missing. */
export function ChoiceField<Value>({
  options,
  emptyMessage,
  isSearchable,
  value,
  onChange,
  ...rowProps
}: ChoiceFieldProps<Value>): ReactElement {
  const { openSheet, sheetProps } = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FieldRow
        isMissing={!selectedOption && !rowProps.placeholder}
        {...rowProps}
        value={selectedOption?.label}
        onPress={openSheet}
      />
      <PickerSheet
        {...sheetProps}
        title={rowProps.label}
        options={options}
        emptyMessage={emptyMessage}
        isSearchable={isSearchable}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
