import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/hooks/useConnection';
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
  const isDisabled = !useIsOnline();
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
        <Button
          icon="refresh"
          label={t('common.retry')}
          isDisabled={isDisabled}
          onPress={() => sendPhoto()}
        />
      )}
      <Button
        variant="secondary"
        icon="camera"
        label={t('finance.photos.retake')}
        isDisabled={isDisabled}
        onPress={async () => replacePhoto(await takePhoto())}
      />
      <Button
        variant="secondary"
        icon="images"
        label={t('finance.photos.pickAgain')}
        isDisabled={isDisabled}
        onPress={async () => replacePhoto((await pickImages())[0])}
      />
      <Button
        variant="plainDestructive"
        icon="trash-outline"
        label={t('finance.photos.remove')}
        isDisabled={isDisabled}
        onPress={removePhoto}
      />
    </Sheet>
  );
}
