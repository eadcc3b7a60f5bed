import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface InputBinding {
  inputProps: Required<Pick<InputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'isInvalid'>>;
  error: string | undefined;
}

/** `dependentNames` are the fields whose errors can change with this one's text. */
export function useInputBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, string>,
  dependentNames?: FieldPath<Values>[],
): InputBinding {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  const { ref, value, onChange, onBlur } = field;
  return {
    inputProps: { ref, value, onChangeText: onChange, onBlur, isInvalid: fieldState.invalid },
    error: fieldState.error?.message,
  };
}

interface FormInputProps<Values extends FieldValues, Output> extends InputProps, Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  dependentNames?: FieldPath<Values>[];
}

/** A labeled input that is bound to one text field of a form. */
export function FormInput<Values extends FieldValues, Output>(props: FormInputProps<Values, Output>): ReactNode {
  const { control, name, dependentNames, isOptional, hint, ...inputProps } = props;
  const binding = useInputBinding(control, name, dependentNames);
  return (
    <Field label={inputProps.label} isOptional={isOptional} hint={hint} error={binding.error}>
      <Input {...binding.inputProps} {...inputProps} />
    </Field>
  );
}
