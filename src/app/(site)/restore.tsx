export { RestoreScreen as default } from '@/components/site/restore/RestoreScreen';
