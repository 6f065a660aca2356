export { PictureScreen as default } from '@/components/timetables/PictureScreen';
