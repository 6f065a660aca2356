export { IqamahSettingsScreen as default } from '@/components/prayer/IqamahSettingsScreen';
