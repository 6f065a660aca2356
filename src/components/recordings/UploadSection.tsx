import * as Linking from 'expo-linking';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/media/ProgressBar';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { showErrorToast } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useConnection';
import { type Recording, useCancelUpload } from '@/hooks/useRecordings';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { appendLink } from '@/lib/live';
import { describeRecordingState } from '@/lib/recordings';
import { getServices } from '@/services';

import { UploadSheet } from './UploadSheet';

function UploadedVideo({ title, url }: { title: string; url: string }) {
  const { t } = useTranslation();
  const shareLink = () => getServices().messageSharing.shareMessage(appendLink(title, url));
  return (
    <Section>
      <ListRow
        icon="logo-youtube"
        tone="success"
        title={t('live.watchOnYoutube')}

        onPress={() => Linking.openURL(url).catch(showErrorToast)}
      />
      <ListRow
        icon="share-social"
        title={t('live.share.link')}
        onPress={() => shareLink().catch(showErrorToast)}
      />
    </Section>
  );
}

function PendingUpload({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const cancel = useCancelUpload(recording.id);
  const state = describeRecordingState(recording, t);
  return (
    <Section>
      <Column>
        <ListRow
          icon={recording.isWaitingForWifi ? 'wifi' : 'cloud-upload'}
          title={state}
          subtitle={t(
            recording.isWaitingForWifi ? 'live.uploads.wifiHint' : 'live.uploads.boxHint',
          )}
        />
        <Column gap="xs" style={styles.progress}>
          <ProgressBar fraction={recording.uploadedBytes / recording.sizeBytes} label={state} />
          <OnlineButton
            isCompact
            variant="plain"
            label={t('live.uploads.cancel')}
            isLoading={cancel.isPending}
            onPress={cancel.mutate}
          />
        </Column>
      </Column>
    </Section>
  );
}

export function UploadSection({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const canUpload = usePermission('broadcast');
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { platformUrl, uploadStatus, uploadFailure } = recording;

  if (platformUrl) return <UploadedVideo title={recording.uploadTitle} url={platformUrl} />;
  if (!canUpload || recording.status !== 'ready') return null;
  if (uploadStatus === 'queued' || uploadStatus === 'uploading') {
    return <PendingUpload recording={recording} />;
  }
  return (
    <>
      <Section>
        <ListRow
          icon={uploadFailure ? 'alert-circle' : 'logo-youtube'}
          tone="danger"
          title={t(uploadFailure ? 'live.uploads.retry' : 'live.uploads.title')}
          subtitle={uploadFailure ? t(`live.channel.failures.${uploadFailure}`) : undefined}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      </Section>
      {isSheetOpen && <UploadSheet recording={recording} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md },
});
