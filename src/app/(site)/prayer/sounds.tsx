export { SoundSettingsScreen as default } from '@/components/prayer/SoundSettingsScreen';
