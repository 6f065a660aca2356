export { DeletedEntriesScreen as default } from '@/components/finance/entries/DeletedEntriesScreen';
