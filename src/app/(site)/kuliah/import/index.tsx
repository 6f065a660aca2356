export { PickTimetableScreen as default } from '@/components/timetables/PickTimetableScreen';
