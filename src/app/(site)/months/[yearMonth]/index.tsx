export { MonthScreen as default } from '@/components/finance/months/MonthScreen';
