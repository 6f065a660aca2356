import { SpeakerForm } from '@/components/kuliah/SpeakerForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useSpeaker } from '@/hooks/useSpeakers';

export default createEditScreen('kuliah.speakers.edit', useSpeaker, (speaker) => (
  <SpeakerForm speaker={speaker} />
));
