export { RosterSlotForm as default } from '@/components/rosters/RosterSlotForm';
