export { NewUserScreen as default } from '@/components/users/NewUserScreen';
