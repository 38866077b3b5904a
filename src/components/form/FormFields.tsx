import type { ReactElement } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import { AmountField, type AmountFieldProps } from '../fields/AmountField';
import { ChoiceField, type ChoiceFieldProps } from '../fields/ChoiceField';
import { DateField, type DateFieldProps } from '../fields/DateField';
import { HeroAmountField, type HeroAmountFieldProps } from '../fields/HeroAmountField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { SwitchRow, type SwitchRowProps } from '../rows/SwitchRow';
import { type BindingProps, type BoundPropName, useBinding } from './useBinding';

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: BindingProps<Values, Name> & Omit<TextFieldProps, BoundPropName>,
): ReactElement {
  const { control, name, ...fieldProps } = props;
  const { inputProps } = useBinding({ control, name });
  return <TextField {...fieldProps} {...inputProps} />;
}

export function FormAmountField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: BindingProps<Values, Name> & Omit<AmountFieldProps, BoundPropName>,
): ReactElement {
  const { control, name, ...fieldProps } = props;
  const { inputProps } = useBinding({ control, name });
  return <AmountField {...fieldProps} {...inputProps} />;
}

export function FormHeroAmountField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: BindingProps<Values, Name> & Omit<HeroAmountFieldProps, BoundPropName>,
): ReactElement {
  const { control, name, ...fieldProps } = props;
  const { inputProps } = useBinding({ control, name });
  return <HeroAmountField {...fieldProps} {...inputProps} />;
}

export function FormDateField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: BindingProps<Values, Name> & Omit<DateFieldProps, BoundPropName>,
): ReactElement {
  const { rowProps } = useBinding(props);
  return <DateField {...props} {...rowProps} />;
}

export function FormChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: BindingProps<Values, Name> & Omit<ChoiceFieldProps<FieldPathValue<Values, Name>>, BoundPropName>,
): ReactElement {
  const { rowProps } = useBinding(props);
  return <ChoiceField {...props} {...rowProps} />;
}

export function FormSwitchRow<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Pick<BindingProps<Values, Name>, 'control' | 'name'> & Omit<SwitchRowProps, BoundPropName>,
): ReactElement {
  const { rowProps } = useBinding(props);
  return <SwitchRow {...props} value={!!rowProps.value} onChange={rowProps.onChange} />;
}
