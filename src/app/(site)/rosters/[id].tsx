import { RosterSlotForm } from '@/components/rosters/RosterSlotForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useRosterSlot } from '@/hooks/useRosters';

export default createEditScreen('schedule.rosters.edit', useRosterSlot, (slot) => (
  <RosterSlotForm slot={slot} />
));
