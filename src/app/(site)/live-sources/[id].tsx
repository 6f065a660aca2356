import { SourceForm } from '@/components/live/SourceForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useLiveSource } from '@/hooks/useLiveSources';

export default createEditScreen('live.sources.title', useLiveSource, (source) => (
  <SourceForm source={source} />
));
