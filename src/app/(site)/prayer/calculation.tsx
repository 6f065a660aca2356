export { CalculationSettingsScreen as default } from '@/components/prayer/CalculationSettingsScreen';
