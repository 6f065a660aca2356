import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/records/RecordLoader';
import { usePoster } from '@/hooks/usePosters';
import { useTranslation } from '@/hooks/useTranslation';

import { PosterForm } from './PosterForm';

export function EditPosterScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('content.posters.edit')} query={usePoster(id)}>
      {(poster) => <PosterForm poster={poster} />}
    </RecordLoader>
  );
}
