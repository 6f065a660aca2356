export { WorldClockListScreen as default } from '@/components/world-clocks/WorldClockListScreen';
