export { RowFormScreen as default } from '@/components/timetables/RowFormScreen';
