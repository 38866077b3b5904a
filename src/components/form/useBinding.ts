import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

export interface BindingProps<Values extends FieldValues, Name extends FieldPath<Values> = FieldPath<Values>> {
  control: Control<Values, unknown, FieldValues>;
  name: Name;
  /** The error for a missing or blank value. A form with a resolver ignores this and `validate`. */
  requiredMessage?: string;
  /** Returns the user's error text, or undefined for a valid value. */
  validate?(value: FieldPathValue<Values, Name>, values: Values): string | undefined;
}

/** The properties of a field that its binding supplies. */
export type BoundPropName = 'onBlur' | 'onChange' | 'onChangeText' | 'ref' | 'value';

interface Binding<Value> {
  rowProps: { value: Value; error?: string; onChange(value: unknown): void };
  inputProps: { value: string; error?: string; ref: RefCallBack; onChangeText(text: string): void; onBlur(): void };
}

export function isBlank(value: unknown): boolean {
  return String(value ?? '').trim() === '';
}

/** Registers one field. The form's error for it takes precedence over `error`. */
export function useBinding<Values extends FieldValues, Name extends FieldPath<Values>>(
  { control, name, requiredMessage, validate }: BindingProps<Values, Name>,
  error?: string,
): Binding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value, values) => (requiredMessage && isBlank(value) ? requiredMessage : validate?.(value, values)),
    },
  });
  const { value, ref, onChange, onBlur } = field;
  const message = fieldState.error?.message ?? error;
  return {
    rowProps: { value, error: message, onChange },
    inputProps: { value: value ?? '', error: message, ref, onChangeText: onChange, onBlur },
  };
}
