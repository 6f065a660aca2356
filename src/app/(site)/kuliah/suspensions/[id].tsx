import { SuspensionForm } from '@/components/kuliah/SuspensionForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useSuspension } from '@/hooks/useKuliah';

export default createEditScreen('kuliah.suspensions.title', useSuspension, (suspension) => (
  <SuspensionForm suspension={suspension} />
));
