import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { parseAmount, parsePositiveAmount } from '../../domain/money/parseAmount';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { AmountField, type AmountFieldProps } from '../fields/AmountField';
import { HeroAmountField, type HeroAmountFieldProps } from '../fields/HeroAmountField';
import { type BindingProps, type BoundPropName, isBlank, useBinding } from './useBinding';

type AmountBindingProps<Values extends FieldValues> = Pick<BindingProps<Values>, 'control' | 'name'> & {
  isOptional?: boolean;
};

function useAmountValidator(
  currency: string,
  isOptional?: boolean,
  isSigned?: boolean,
): (text?: string) => string | undefined {
  const { decimalMark } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const parseText = isSigned ? parseAmount : parsePositiveAmount;
  return (text) => {
    if (isOptional && isBlank(text)) return undefined;
    try {
      parseText(text ?? '', currency, decimalMark);
      return undefined;
    } catch (error) {
      return getErrorMessage(error);
    }
  };
}

/** Validates with `parsePositiveAmount`, or with `parseAmount` if `isSigned`. The form's value is the typed text. */
export function FormAmountField<Values extends FieldValues>(
  props: AmountBindingProps<Values> & Omit<AmountFieldProps, BoundPropName>,
): ReactElement {
  const { control, name, isOptional, ...fieldProps } = props;
  const validate = useAmountValidator(props.currency, isOptional, props.isSigned);
  const { inputProps } = useBinding({ control, name, validate }, props.error);
  return <AmountField {...fieldProps} {...inputProps} />;
}

/** Validates with `parsePositiveAmount`. The form's value is the typed text. */
export function FormHeroAmountField<Values extends FieldValues>(
  props: AmountBindingProps<Values> & Omit<HeroAmountFieldProps, BoundPropName>,
): ReactElement {
  const { control, name, isOptional, ...fieldProps } = props;
  const validate = useAmountValidator(props.currency, isOptional);
  const { inputProps } = useBinding({ control, name, validate }, props.error);
  return <HeroAmountField {...fieldProps} {...inputProps} />;
}
