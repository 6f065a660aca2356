export { EntryScreen as default } from '@/components/finance/entries/EntryScreen';
