import { PosterForm } from '@/components/posters/PosterForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { usePoster } from '@/hooks/usePosters';

export default createEditScreen('content.posters.edit', usePoster, (poster) => (
  <PosterForm poster={poster} />
));
