import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteSpeaker, useSpeakers } from '@/hooks/useSpeakers';
import { useTranslation } from '@/hooks/useTranslation';

import { SpeakerAvatar } from './SpeakerAvatar';

export function SpeakerListScreen() {
  const { t } = useTranslation();
  const speakers = useSpeakers();
  return (
    <RecordListScreen
      title={t('kuliah.speakers.title')}
      query={speakers}
      sections={[{ items: speakers.data ?? [] }]}
      renderRow={(speaker) => (
        <ListRow
          leading={<SpeakerAvatar speaker={speaker} />}
          title={speaker.name}
          subtitle={speaker.bio}
          onPress={() => router.push(`/speakers/${speaker.id}`)}
        />
      )}
      permission="editContent"
      addHref="/speakers/new"
      onDelete={useDeleteSpeaker()}
      empty={{
        icon: 'person',
        title: t('kuliah.speakers.emptyTitle'),
        message: t('kuliah.speakers.emptyMessage'),
        actionLabel: t('kuliah.speakers.addFirst'),
      }}
    />
  );
}
