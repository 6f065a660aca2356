export { ConnectionScreen as default } from '@/components/settings/ConnectionScreen';
