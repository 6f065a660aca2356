export { DisplaySettingsScreen as default } from '@/components/prayer/DisplaySettingsScreen';
