import { createEditScreen } from '@/components/records/createEditScreen';
import { WorldClockForm } from '@/components/world-clocks/WorldClockForm';
import { useWorldClock } from '@/hooks/useWorldClocks';

export default createEditScreen('content.worldClocks.edit', useWorldClock, (worldClock) => (
  <WorldClockForm worldClock={worldClock} />
));
