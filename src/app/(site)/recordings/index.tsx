export { RecordingListScreen as default } from '@/components/recordings/RecordingListScreen';
