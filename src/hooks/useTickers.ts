import type { Schemas } from '@core/api/types';

import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export type Ticker = Schemas['TickerResponse'];

export const {
  useRecord: useTicker,
  useSave: useSaveTicker,
  useDelete: useDeleteTicker,
} = createResourceHooks('/tickers', {
  entities: ['Ticker'],
  deletedMessage: 'content.tickers.deleted',
});

export function useTickers() {
  return usePagedQuery('/tickers', { entities: ['Ticker'], loadsAllPages: true });
}
