import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { formatDate } from '@core/time/format';
import { getSiteDate } from '@core/time/site-time';

import { ProgressBar } from '@/components/media/ProgressBar';
import { RecordListScreen } from '@/components/records/RecordListScreen';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Hint } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import {
  type Recording,
  useDeleteRecording,
  useRecordings,
  useRecordingStorage,
} from '@/hooks/useRecordings';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { formatTimeLeft } from '@/lib/live';
import { formatDuration, formatFileSize } from '@/lib/media-format';
import { describeRecordingState } from '@/lib/recordings';

import { RecordingFrame } from './RecordingFrame';

const LOW_SPACE_SECONDS = 2 * 3600;

function StorageCard() {
  const { t } = useTranslation();
  const storage = useRecordingStorage().data;
  if (!storage) return null;
  const { freeBytes, usedBytes, recordingSecondsLeft } = storage;
  const usage = t('live.recordings.usage', {
    used: formatFileSize(usedBytes),
    free: formatFileSize(freeBytes),
  });
  return (
    <Card>
      <Row gap="md">
        <IconBox
          name="server"
          tone={recordingSecondsLeft < LOW_SPACE_SECONDS ? 'danger' : 'primary'}
        />
        <Column grows>
          <Text variant="headline">
            {t('live.recordingTimeLeft', { time: formatTimeLeft(recordingSecondsLeft) })}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {usage}
          </Text>
        </Column>
      </Row>
      <ProgressBar fraction={usedBytes / (usedBytes + freeBytes)} label={usage} />
    </Card>
  );
}

function RecordingRow({ recording, onPress }: { recording: Recording; onPress: () => void }) {
  const { t, language } = useTranslation();
  const date = getSiteDate(recording.createdAt, useSession().box.timeZone);
  const lines = [
    formatDate(date, 'dayMonthYear', language),
    recording.durationSec > 0 &&
      t('live.recordings.length', { time: formatDuration(recording.durationSec) }),
    describeRecordingState(recording, t),
  ];
  return (
    <ListRow
      title={recording.title}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<RecordingFrame recording={recording} position={0.5} style={styles.thumbnail} />}
      onPress={onPress}
    />
  );
}

/** With ?pick=clip, as from Videos, a row opens the trimmer. */
export function RecordingListScreen() {
  const { t } = useTranslation();
  const isPicking = useLocalSearchParams<{ pick?: string }>().pick === 'clip';
  const query = useRecordings();
  const recordings = query.data?.filter(({ status }) => !isPicking || status === 'ready') ?? [];
  return (
    <RecordListScreen
      title={t('live.recordings.title')}
      query={query}
      permission="broadcast"
      onDelete={useDeleteRecording()}
      header={isPicking ? <Hint>{t('live.clips.pickHint')}</Hint> : <StorageCard />}
      sections={[{ items: recordings }]}
      renderRow={(recording) => (
        <RecordingRow
          recording={recording}
          onPress={() => router.push(`/recordings/${recording.id}${isPicking ? '/clip' : ''}`)}
        />
      )}
      empty={{
        icon: 'film',
        title: t('live.recordings.emptyTitle'),
        message: t('live.recordings.emptyMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 56, borderRadius: radius.sm },
});
