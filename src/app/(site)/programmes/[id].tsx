import { ProgrammeForm } from '@/components/programmes/ProgrammeForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useProgramme } from '@/hooks/useProgrammes';

export default createEditScreen('schedule.programmes.edit', useProgramme, (programme) => (
  <ProgrammeForm programme={programme} />
));
