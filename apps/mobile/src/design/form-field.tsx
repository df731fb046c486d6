import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useLanguage } from '../hooks/language';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** What to say when the schema refuses text that is neither empty nor too long. */
  invalid?: string;
}

/** A text field of a react-hook-form form. The schema's verdict is put into words here, in the current language. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  error,
  ...rest
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text = (value as string | undefined) ?? '';

  function verdict(): string | null | undefined {
    if (!fieldState.error) return error;
    if (text.trim() === '') return t('field.required');
    return fieldState.error.type === 'too_big' ? t('field.tooLong') : (invalid ?? t('field.invalid'));
  }

  return (
    <TextField ref={ref} value={text} onChangeText={onChange} onBlur={onBlur} error={verdict()} {...rest} />
  );
}
