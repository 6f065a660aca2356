import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/records/RecordLoader';
import { useWorldClock } from '@/hooks/useWorldClocks';
import { useTranslation } from '@/hooks/useTranslation';

import { WorldClockForm } from './WorldClockForm';

export function EditWorldClockScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('content.worldClocks.edit')} query={useWorldClock(id)}>
      {(worldClock) => <WorldClockForm worldClock={worldClock} />}
    </RecordLoader>
  );
}
