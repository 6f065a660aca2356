export { EditEntryScreen as default } from '@/components/finance/entries/EntryFormScreens';
