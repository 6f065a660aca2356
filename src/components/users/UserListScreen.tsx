import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useDevices } from '@/hooks/useDevices';
import { useTranslation } from '@/hooks/useTranslation';
import { type User, useRestoreUser, useUsers } from '@/hooks/useUsers';
import { showToast } from '@/stores/toasts';

import { ROLE_ICONS } from './UserFields';

function DeletedUserRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const restore = useRestoreUser();
  // Unlike a mutate callback, the promise settles after the row has left the list.
  // useApiMutation has already shown an error.
  const restoreUser = () =>
    restore.mutateAsync(user.id).then(
      () => showToast({ message: t('users.restored') }),
      () => undefined,
    );
  return (
    <ListRow
      icon="trash"
      tone="neutral"
      title={user.displayName}
      subtitle={t(`users.values.${user.role}`)}
      trailing={
        <OnlineButton
          isCompact
          variant="plain"
          label={t('users.restore')}
          isLoading={restore.isPending}
          onPress={restoreUser}
        />
      }
    />
  );
}

export function UserListScreen() {
  const { t } = useTranslation();
  const users = useUsers();
  const deletedUsers = useUsers({ deleted: true });
  const { data: devices } = useDevices();

  function renderRow(user: User) {
    if (user.deletedAt) return <DeletedUserRow user={user} />;
    const hasNotJoined = devices?.every((device) => device.userId !== user.id);
    const role = t(`users.values.${user.role}`);
    return (
      <ListRow
        icon={ROLE_ICONS[user.role]}
        tone={hasNotJoined ? 'neutral' : 'primary'}
        title={user.displayName}
        subtitle={hasNotJoined ? `${role} · ${t('users.notJoined')}` : role}
        onPress={() => router.push(`/users/${user.id}`)}
      />
    );
  }

  return (
    <RecordListScreen
      title={t('users.title')}
      query={users}
      sections={[
        { items: users.data ?? [] },
        { title: t('users.bin'), items: deletedUsers.data ?? [] },
      ]}
      renderRow={renderRow}
      permission="manageUsers"
      addHref="/users/new"
      empty={{ icon: 'people', title: t('users.title'), message: t('users.secondAdmin') }}
    />
  );
}
