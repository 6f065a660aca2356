import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { type Recording, useDeleteRecording, useRetryRecording } from '@/hooks/useRecordings';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration, formatFileSize } from '@/lib/media-format';
import { navigateBack } from '@/lib/navigation';

import { RecordingPlayer } from './RecordingPlayer';
import { UploadSection } from './UploadSection';

function RecordingDetails({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter('full');
  const { createdAt, durationSec, sizeBytes } = recording;

  const lines = [
    recording.speakerName,
    formatInstant(createdAt),
    durationSec > 0 &&
      `${t('live.recordings.length', { time: formatDuration(durationSec) })} · ${formatFileSize(sizeBytes)}`,
  ];
  return (
    <Column gap="xs" style={styles.details}>
      <Text variant="title">{recording.title}</Text>
      <Text color="textSecondary">{lines.filter(Boolean).join('\n')}</Text>
    </Column>
  );
}

export function RecordingScreen({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const canManage = usePermission('broadcast');
  const canCutClip = usePermission('editContent');
  const deleteRecording = useDeleteRecording();
  const { id, status } = recording;
  const { mutate: retryRecording } = useRetryRecording(id);
  const isBusy = status === 'recording' || status === 'processing';
  const retryAction = { label: t('common.retry'), onPress: retryRecording };

  return (
    <Screen title={t('live.recordings.item')}>
      <RecordingPlayer recording={recording} />
      <RecordingDetails recording={recording} />
      {status !== 'ready' && (
        <Banner
          tone={isBusy ? 'primary' : 'accent'}
          message={t(`live.recordings.statusHint.${status}`)}
          action={status === 'failed' && canManage ? retryAction : undefined}
        />
      )}
      <UploadSection recording={recording} />
      {status === 'ready' && canCutClip && (
        <Section>
          <ListRow
            icon="cut"
            title={t('live.clips.title')}
            subtitle={t('live.clips.hint')}
            onPress={() => router.push(`/recordings/${id}/clip`)}
          />
        </Section>
      )}
      {canManage && !isBusy && (
        <OnlineButton
          variant="plainDestructive"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={async () => (await deleteRecording(recording)) && navigateBack()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.xs },
});
