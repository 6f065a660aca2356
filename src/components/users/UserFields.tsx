import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField, useFormField } from '@/components/form/fields';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Field } from '@/components/ui/Field';
import { useTranslation } from '@/hooks/useTranslation';
import { createTextSchema } from '@/lib/validation';

const ROLES = ['Committee', 'Media', 'Treasurer', 'Live', 'Admin'] as const;

export const ROLE_ICONS = {
  Admin: 'shield-checkmark',
  Treasurer: 'wallet',
  Media: 'megaphone',
  Live: 'videocam',
  Committee: 'person',
} as const;

export const userSchema = z.object({
  displayName: createTextSchema(fieldLimits.UserCreate.displayName),
  role: z.enum(ROLES),
});

export type UserValues = z.output<typeof userSchema>;

export function UserFields({ control }: { control: Control<UserValues, unknown, UserValues> }) {
  const { t } = useTranslation();
  const role = useFormField({ control, name: 'role' });
  const choices = ROLES.map((value) => ({
    value,
    icon: ROLE_ICONS[value],
    label: t(`users.values.${value}`),
    description: t(`users.roleDescriptions.${value}`),
  }));
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('users.fields.displayName')}
        autoCapitalize="words"
      />
      <Field label={t('users.fields.role')}>
        <ChoiceList choices={choices} value={role.value} onChange={role.onChange} />
      </Field>
    </>
  );
}
