export { DeviceListScreen as default } from '@/components/users/DeviceListScreen';
