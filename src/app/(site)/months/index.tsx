export { MonthListScreen as default } from '@/components/finance/months/MonthListScreen';
