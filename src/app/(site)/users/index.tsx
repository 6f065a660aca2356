export { UserListScreen as default } from '@/components/users/UserListScreen';
