import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatter } from '../../hooks/useFormatter';
import { FieldRow, type FieldRowProps } from '../rows/FieldRow';
import { DateSheet } from '../sheets/DateSheet';

export interface DateFieldProps extends Omit<FieldRowProps, 'children' | 'onPress' | 'value'> {
  value?: string | null;
  onChange(date: string): unknown;
  /** Lets the user remove the date. */
  onClear?(): unknown;
}

/** A field row that opens a date sheet. Without a value or a `placeholder`, it shows as missing. */
export function DateField({ value, onChange, onClear, ...rowProps }: DateFieldProps): ReactElement {
  const { formatDate } = useFormatter();
  const { openSheet, sheetProps } = useDisclosure();
  return (
    <>
      <FieldRow
        icon="calendar-outline"
        isMissing={!value && !rowProps.placeholder}
        {...rowProps}
        value={value ? formatDate(value) : undefined}
        onPress={openSheet}
      />
      <DateSheet {...sheetProps} title={rowProps.label} value={value} onSelect={onChange} onClear={onClear} />
    </>
  );
}
