import { KitabForm } from '@/components/kuliah/KitabForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useKitab } from '@/hooks/useKitabs';

export default createEditScreen('kuliah.kitabs.edit', useKitab, (kitab) => (
  <KitabForm kitab={kitab} />
));
