export { LocationScreen as default } from '@/components/prayer/LocationScreen';
