export { NewSessionScreen as default } from '@/components/kuliah/SessionScreens';
