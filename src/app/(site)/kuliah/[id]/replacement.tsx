export { ReplacementSessionScreen as default } from '@/components/kuliah/SessionScreens';
