export { LedgerScreen as default } from '@/components/finance/entries/LedgerScreen';
