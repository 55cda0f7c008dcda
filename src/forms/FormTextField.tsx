import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../components/TextField';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  /** Defaults to the control of the enclosing FormProvider. */
  control?: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string field of react-hook-form. Error messages are shown as they are. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...textFieldProps
}: Props<Values, Output>) {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
