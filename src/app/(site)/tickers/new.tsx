export { TickerForm as default } from '@/components/tickers/TickerForm';
