export { ImportHistoryScreen as default } from '@/components/prayer/ImportHistoryScreen';
