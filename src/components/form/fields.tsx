/** The ui controls, bound to react-hook-form. */
import { createContext, use } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/ListRow';
import { DateTimeRow, type DateTimeRowProps } from '@/components/ui/PickerRow';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/lib/translator';

export const IsFormReadOnly = createContext(false);

export interface BindingProps<Values extends FieldValues, Output = unknown> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds any control. error is the translated message of the field's schema. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: BindingProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as TranslationKey | undefined;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    registerInput: field.ref,
    error: errorKey && t(errorKey, { defaultValue: t('common.invalid') }),
    isReadOnly: use(IsFormReadOnly),
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: BindingProps<Values, Output> & TextFieldProps) {
  const { value, onChange, onBlur, registerInput, error, isReadOnly } = useFormField({
    control,
    name,
  });
  return (
    <TextField
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      readOnly={isReadOnly}
      hint={isReadOnly ? undefined : hint}
      {...props}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BindingProps<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { value, onChange, isReadOnly } = useFormField({ control, name });
  return <SwitchRow value={value} onChange={onChange} isDisabled={isReadOnly} {...props} />;
}

export function FormDateTimeRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BindingProps<Values, Output> & Omit<DateTimeRowProps, 'value' | 'onChange'>) {
  const { value, onChange, isReadOnly } = useFormField({ control, name });
  return <DateTimeRow value={value} onChange={onChange} isDisabled={isReadOnly} {...props} />;
}

interface FormChoiceChipsProps {
  label: string;
  hint?: string;
  choices: readonly Choice<unknown>[];
  variant?: 'chips' | 'segmented';
}

export function FormChoiceChips<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: BindingProps<Values, Output> & FormChoiceChipsProps) {
  const { value, onChange, error, isReadOnly } = useFormField({ control, name });
  if (isReadOnly) {
    const choice = props.choices.find((candidate) => candidate.value === value);
    return <TextField readOnly label={props.label} value={choice?.label ?? ''} />;
  }
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChoiceChips value={value} onChange={onChange} {...props} />
    </Field>
  );
}
