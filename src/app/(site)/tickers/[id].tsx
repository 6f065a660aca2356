export { EditTickerScreen as default } from '@/components/tickers/EditTickerScreen';
