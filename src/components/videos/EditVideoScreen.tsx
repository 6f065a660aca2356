import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/records/RecordLoader';
import { useVideo } from '@/hooks/useVideos';
import { useTranslation } from '@/hooks/useTranslation';

import { VideoForm } from './VideoForm';

export function EditVideoScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('videos.edit')} query={useVideo(id)}>
      {(video) => <VideoForm video={video} />}
    </RecordLoader>
  );
}
