export { PrayerMonthScreen as default } from '@/components/prayer/PrayerMonthScreen';
