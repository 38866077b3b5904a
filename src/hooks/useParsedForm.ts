import { type DefaultValues, type FieldErrors, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormError } from '../domain/forms';
import { useErrorMessage } from './useErrorMessage';

export interface ParsedForm<Values extends FieldValues, Fields> extends UseFormReturn<Values> {
  /** Calls `onSubmit` if the values are valid, and shows each field's error if not. */
  submitFields(onSubmit: (fields: Fields) => unknown): Promise<unknown>;
}

interface FormOptions {
  /** Fields that the user has not edited take each new default, so that a save does not revert what a sync changed. */
  followsDefaults?: boolean;
}

/** A form whose rules are a domain function: `parseValues` returns what is submitted, or throws a `FormError`. */
export function useParsedForm<Values extends FieldValues, Fields>(
  defaultValues: Values,
  parseValues: (values: Values) => Fields,
  { followsDefaults }: FormOptions = {},
): ParsedForm<Values, Fields> {
  const getErrorMessage = useErrorMessage();
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    values: followsDefaults ? defaultValues : undefined,
    resetOptions: followsDefaults ? { keepDirty: true, keepDirtyValues: true } : undefined,
    resolver(values) {
      try {
        parseValues(values);
        return { values, errors: {} };
      } catch (error) {
        if (!(error instanceof FormError)) throw error;
        const errors = Object.entries(error.fieldErrors).map(([name, cause]) => [
          name,
          { type: cause.code, message: getErrorMessage(cause) },
        ]);
        return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
      }
    },
  });
  // The keyboard would cover an invalid row. An invalid text field takes the focus again.
  return {
    ...form,
    submitFields: (onSubmit) => form.handleSubmit((values) => onSubmit(parseValues(values)), Keyboard.dismiss)(),
  };
}
