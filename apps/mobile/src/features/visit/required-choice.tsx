import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Choice, FieldError, Stack, Text } from '../../design';
import { useLanguage } from '../../hooks';

interface RequiredChoiceProps<Values extends FieldValues> extends Pick<
  ComponentProps<typeof Choice<string>>,
  'label' | 'options' | 'stacked'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A form's choice. Its error stands above the options, since the end of a long list may be out of sight. */
export function RequiredChoice<Values extends FieldValues>({
  control,
  name,
  ...choice
}: RequiredChoiceProps<Values>): ReactNode {
  const { t } = useLanguage();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { required: true } });
  return (
    <Stack gap="xs">
      <Text strong>{choice.label}</Text>
      {fieldState.error && <FieldError message={t('findings.choose')} />}
      <Choice<string> {...choice} labelHidden value={value} onChange={onChange} />
    </Stack>
  );
}
