export { NewFundScreen as default } from '@/components/finance/funds/FundScreen';
