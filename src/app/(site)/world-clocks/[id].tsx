export { EditWorldClockScreen as default } from '@/components/world-clocks/EditWorldClockScreen';
