import { ClipForm } from '@/components/recordings/ClipForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useRecording } from '@/hooks/useRecordings';

export default createEditScreen('live.clips.title', useRecording, (recording) => (
  <ClipForm recording={recording} />
));
