import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {control: Control<Values, unknown, Output>; name: FieldPath<Values>};

/** A text field bound to react-hook-form. */
export const ControlledField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
};
