export { ChangeLogScreen as default } from '@/components/changes/ChangeLogScreen';
