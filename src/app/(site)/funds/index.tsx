export { FundListScreen as default } from '@/components/finance/funds/FundListScreen';
