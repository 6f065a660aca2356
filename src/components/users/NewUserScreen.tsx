import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Schemas } from '@core/api/types';

import { FormScreen } from '@/components/form/FormScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { useCreateInvitation, type User, useSaveUser } from '@/hooks/useUsers';
import { useZodForm } from '@/hooks/useZodForm';
import { navigateBack } from '@/lib/navigation';

import { InvitationSheet } from './InvitationSheet';
import { UserFields, userSchema, type UserValues } from './UserFields';

export function NewUserScreen() {
  const { t } = useTranslation();
  const { role } = useLocalSearchParams<{ role?: string }>();
  const form = useZodForm(userSchema, {
    displayName: '',
    role: role === 'Admin' ? role : 'Committee',
  });
  const saveUser = useSaveUser();
  const createInvitation = useCreateInvitation({ handlesErrors: true });
  const [result, setResult] = useState<{ user: User; invitation: Schemas['Invitation'] }>();

  async function addUser(values: UserValues): Promise<void> {
    const user = await saveUser(values);
    setResult({ user, invitation: await createInvitation.mutateAsync(user.id) });
  }

  return (
    <FormScreen
      title={t('users.new')}
      form={form}
      permission="manageUsers"
      submitLabel={t('users.addAndInvite')}
      submitIcon="qr-code"
      onSubmit={addUser}
      onSaved={() => undefined}
    >
      <UserFields control={form.control} />
      {result && <InvitationSheet {...result} onClose={navigateBack} />}
    </FormScreen>
  );
}
