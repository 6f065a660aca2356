export { NewEntryScreen as default } from '@/components/finance/entries/EntryFormScreens';
