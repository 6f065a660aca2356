import { createEditScreen } from '@/components/records/createEditScreen';
import { EditUserForm } from '@/components/users/EditUserForm';
import { useUser } from '@/hooks/useUsers';

export default createEditScreen('users.edit', useUser, (user) => <EditUserForm user={user} />);
