export { PrayerScreen as default } from '@/components/prayer/PrayerScreen';
