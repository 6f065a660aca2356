export { SlideSettingsScreen as default } from '@/components/themes/SlideSettingsScreen';
