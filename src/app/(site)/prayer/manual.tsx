export { ManualPrayerScreen as default } from '@/components/prayer/ManualPrayerScreen';
