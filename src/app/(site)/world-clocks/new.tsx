export { WorldClockForm as default } from '@/components/world-clocks/WorldClockForm';
