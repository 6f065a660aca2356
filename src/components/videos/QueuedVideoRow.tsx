import { StyleSheet } from 'react-native';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { ProgressBar } from '@/components/media/ProgressBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnSiteWifi } from '@/hooks/useSiteWifi';
import { useTranslation } from '@/hooks/useTranslation';
import { translate } from '@/lib/i18n';
import { formatFileSize } from '@/lib/media-format';
import { findTranslation } from '@/lib/translator';
import { removeQueuedVideo, retryQueuedVideo } from '@/lib/video-queue';
import { requestConfirmation } from '@/stores/confirmation';
import { type QueuedVideo, useActiveUpload } from '@/stores/video-queue';

export async function confirmCancellation(video: QueuedVideo): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: translate('videos.queue.cancelTitle'),
    message: translate('videos.queue.cancelMessage'),
    confirmLabel: translate('videos.queue.confirmCancel'),
    cancelLabel: translate('common.back'),
    isDestructive: true,
  });
  if (isConfirmed) await removeQueuedVideo(video.id);
}

export function QueuedVideoRow({ video }: { video: QueuedVideo }) {
  const { t, language } = useTranslation();
  const isOnSiteWifi = useIsOnSiteWifi();
  const fraction = useActiveUpload((upload) => (upload.id === video.id ? upload.fraction : null));
  const size = formatFileSize(video.sizeBytes);

  function getStatus() {
    if (video.errorCode) return { icon: 'alert-circle', text: t('videos.queue.failed') } as const;
    if (!isOnSiteWifi) return { icon: 'wifi', text: t('videos.queue.waitingForWifi') } as const;
    if (fraction === null) return { icon: 'time', text: t('videos.queue.waiting') } as const;
    const text = t('videos.queue.progress', { percent: Math.floor(fraction * 100), size });
    return { icon: 'cloud-upload', text } as const;
  }

  const { icon, text } = getStatus();
  return (
    <Column>
      <ListRow
        title={video.title || t('videos.edit')}
        subtitle={text}
        leading={<MediaThumbnail icon={icon} />}
        trailing={
          <Button
            isIconOnly
            variant="plain"
            icon="close"
            label={t('media.cancelUpload')}
            onPress={() => confirmCancellation(video)}
          />
        }
      />
      {video.errorCode && (
        <Column gap="sm" style={styles.details}>
          <Banner
            tone="danger"
            message={
              findTranslation('errors', video.errorCode, language) ??
              t('common.errors.internal_error')
            }
          />
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retryQueuedVideo(video.id)}
          />
        </Column>
      )}
      {!video.errorCode && fraction !== null && (
        <Column gap="sm" style={styles.details}>
          <ProgressBar fraction={fraction} label={t('media.uploading')} />
          <Text variant="caption" color="textSecondary">
            {t('videos.queue.keepOpen')}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
