import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

export interface BindingProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values, unknown, FieldValues>;
  name: Name;
}

/** The properties of a field that its binding supplies. */
export type BoundPropName = 'error' | 'onBlur' | 'onChange' | 'onChangeText' | 'ref' | 'value';

interface Binding<Value> {
  rowProps: { value: Value; error?: string; onChange(value: unknown): void };
  inputProps: { value: string; error?: string; ref: RefCallBack; onChangeText(text: string): void; onBlur(): void };
}

/** Registers one field of a form from `useParsedForm`. */
export function useBinding<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
}: BindingProps<Values, Name>): Binding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  const { value, ref, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  return {
    rowProps: { value, error, onChange },
    inputProps: { value: value ?? '', error, ref, onChangeText: onChange, onBlur },
  };
}
