import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { FormTextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { readBoxFingerprint } from '@/lib/box-discovery';
import { describeError } from '@/lib/i18n';
import {
  DEFAULT_BOX_ADDRESS,
  isCompleteCode,
  type JoinTarget,
  normalizeJoinCode,
  parseInvitation,
} from '@/lib/invitation';
import { addressSchema, withMessage } from '@/lib/validation';

const schema = z.object({
  code: z
    .string()
    .refine(
      (text) => parseInvitation(text) !== null || isCompleteCode(normalizeJoinCode(text)),
      withMessage('join.codeIncomplete'),
    ),
  address: addressSchema,
});

async function resolveTarget({ code, address }: z.output<typeof schema>): Promise<JoinTarget> {
  return (
    parseInvitation(code) ?? {
      code: normalizeJoinCode(code),
      fingerprint: await readBoxFingerprint(address),
      addresses: [address],
    }
  );
}

interface JoinCodeFormProps {
  isJoining: boolean;
  onResolve: (target: JoinTarget) => void;
}

export function JoinCodeForm({ isJoining, onResolve }: JoinCodeFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(schema, { code: '', address: DEFAULT_BOX_ADDRESS });
  const lookup = useMutation({
    mutationFn: resolveTarget,
    onSuccess: (target) => onResolve(target),
  });
  const submitForm = handleSubmit((values) => lookup.mutate(values));
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('join.code')}
        hint={t('join.codeHint')}
        placeholder={t('join.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('join.address')}
        hint={t('join.addressHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {lookup.error && <Banner tone="danger" message={describeError(lookup.error)} />}
      <Button
        label={t('join.join')}
        isLoading={lookup.isPending || isJoining}
        onPress={submitForm}
      />
    </>
  );
}
