export { EditSessionScreen as default } from '@/components/kuliah/SessionScreens';
