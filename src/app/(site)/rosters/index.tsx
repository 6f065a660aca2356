export { RosterScreen as default } from '@/components/rosters/RosterScreen';
