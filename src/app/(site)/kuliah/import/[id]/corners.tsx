export { CornersScreen as default } from '@/components/timetables/CornersScreen';
