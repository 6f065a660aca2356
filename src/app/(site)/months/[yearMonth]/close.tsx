export { CloseMonthScreen as default } from '@/components/finance/months/CloseMonthScreen';
