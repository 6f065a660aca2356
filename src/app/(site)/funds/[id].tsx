export { EditFundScreen as default } from '@/components/finance/funds/FundScreen';
