export { TickerListScreen as default } from '@/components/tickers/TickerListScreen';
