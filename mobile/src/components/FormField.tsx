import type { ComponentType } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues> = Readonly<
  Omit<TextFieldProps, 'error'> & {
    control: Control<Values>;
    name: Path<Values>;
    /** Shown when the form's schema refuses the value. */
    invalidText: string;
    as?: ComponentType<TextFieldProps>;
  }
>;

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, invalidText, as: Field = TextField, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...input}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error && invalidText}
    />
  );
}
