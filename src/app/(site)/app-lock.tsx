export { AppLockScreen as default } from '@/components/settings/AppLockScreen';
