export { FundScreen as default } from '@/components/finance/funds/FundScreen';
