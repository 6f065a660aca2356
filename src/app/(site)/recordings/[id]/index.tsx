import { RecordingScreen } from '@/components/recordings/RecordingScreen';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useRecording } from '@/hooks/useRecordings';

export default createEditScreen('live.recordings.item', useRecording, (recording) => (
  <RecordingScreen recording={recording} />
));
