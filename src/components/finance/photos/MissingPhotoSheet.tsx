import { useEffect, useState } from 'react';

import { OnlineButton } from '@/components/ui/OnlineButton';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useTranslation } from '@/hooks/useTranslation';
import { uploadPhoto } from '@/lib/finance/photo-uploads';
import { getServices } from '@/services';
import type { LocalFile } from '@/services/media';
import { usePhotoUploads } from '@/stores/finance-photos';

interface MissingPhotoSheetProps {
  photoKey: string;
  onRemove: () => void;
  onClose: () => void;
}

/** The ways to settle a photo that has not reached the box: retry, replace or drop it. */
export function MissingPhotoSheet({ photoKey, onRemove, onClose }: MissingPhotoSheetProps) {
  const { t } = useTranslation();
  const { pickImages, takePhoto } = useFilePicker();
  const upload = usePhotoUploads((uploads) => uploads[photoKey]);
  const failure = upload?.status === 'failed' ? upload : undefined;
  const [hasStoredFile, setHasStoredFile] = useState(false);
  useEffect(() => {
    void getServices()
      .pendingFiles.find(photoKey)
      .then((file) => setHasStoredFile(file !== null));
  }, [photoKey]);

  function sendPhoto(newFile?: LocalFile): void {
    onClose();
    void uploadPhoto(photoKey, newFile);
  }

  function replacePhoto(file: LocalFile | null | undefined): void {
    if (file) sendPhoto(file);
  }

  function removePhoto(): void {
    onClose();
    onRemove();
    void getServices().pendingFiles.remove(photoKey);
  }

  return (
    <Sheet title={t('finance.photos.missingTitle')} onClose={onClose}>
      <Hint>{failure?.errorText ?? t('finance.photos.missingMessage')}</Hint>
      {hasStoredFile && (
        <OnlineButton icon="refresh" label={t('common.retry')} onPress={() => sendPhoto()} />
      )}
      <OnlineButton
        variant="secondary"
        icon="camera"
        label={t('finance.photos.retake')}
        onPress={async () => replacePhoto(await takePhoto())}
      />
      <OnlineButton
        variant="secondary"
        icon="images"
        label={t('finance.photos.pickAgain')}
        onPress={async () => replacePhoto((await pickImages())[0])}
      />
      <OnlineButton
        variant="plainDestructive"
        icon="trash-outline"
        label={t('finance.photos.remove')}
        onPress={removePhoto}
      />
    </Sheet>
  );
}
