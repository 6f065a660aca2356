export { TimetableImportScreen as default } from '@/components/timetables/TimetableImportScreen';
