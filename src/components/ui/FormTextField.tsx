import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  name: string;
}

/** A `TextField` bound to the enclosing Formik form. Its error appears once the field is touched. */
export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      {...props}
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
    />
  );
}
