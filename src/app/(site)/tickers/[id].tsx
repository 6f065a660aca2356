import { createEditScreen } from '@/components/records/createEditScreen';
import { TickerForm } from '@/components/tickers/TickerForm';
import { useTicker } from '@/hooks/useTickers';

export default createEditScreen('content.tickers.edit', useTicker, (ticker) => (
  <TickerForm ticker={ticker} />
));
