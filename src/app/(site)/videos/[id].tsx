import { createEditScreen } from '@/components/records/createEditScreen';
import { VideoForm } from '@/components/videos/VideoForm';
import { useVideo } from '@/hooks/useVideos';

export default createEditScreen('videos.edit', useVideo, (video) => <VideoForm video={video} />);
