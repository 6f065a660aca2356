export { ThemeListScreen as default } from '@/components/themes/ThemeListScreen';
