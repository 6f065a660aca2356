import { FormScreen } from '@/components/form/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';
import { useCreateInvitation, useDeleteUser, type User, useSaveUser } from '@/hooks/useUsers';
import { useZodForm } from '@/hooks/useZodForm';
import { requestConfirmation } from '@/stores/confirmation';

import { InvitationSheet } from './InvitationSheet';
import { UserFields, userSchema } from './UserFields';

export function EditUserForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const form = useZodForm(userSchema, { displayName: user.displayName, role: user.role });
  const deleteUser = useDeleteUser();
  const invitation = useCreateInvitation();

  async function confirmAndDelete(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('users.deleteTitle', { name: user.displayName }),
      message: t('users.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && deleteUser(user);
  }

  return (
    <FormScreen
      title={t('users.edit')}
      form={form}
      permission="manageUsers"
      onSubmit={useSaveUser(user)}
      onDelete={confirmAndDelete}
    >
      <Section>
        <ListRow
          icon="qr-code"
          tone="accent"
          title={t('users.newCode')}
          subtitle={t('users.newCodeHint')}
          isDisabled={!useIsOnline() || invitation.isPending}
          onPress={() => invitation.mutate(user.id)}
        />
      </Section>
      <UserFields control={form.control} />
      {invitation.data && (
        <InvitationSheet user={user} invitation={invitation.data} onClose={invitation.reset} />
      )}
    </FormScreen>
  );
}
