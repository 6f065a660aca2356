/** A photo stays in the pending file store until the box has it, so a restart does not lose it. */
import { invalidateEntities } from '@core/api/invalidation';

import { describeError, translate } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { uploadMedia } from '@/lib/upload';
import { getServices } from '@/services';
import type { LocalFile } from '@/services/media';
import { type PhotoUpload, usePhotoUploads } from '@/stores/finance-photos';
import { showToast } from '@/stores/toasts';

function setUpload(photoKey: string, upload: PhotoUpload): void {
  usePhotoUploads.setState({ [photoKey]: upload });
}

async function storePhoto(photoKey: string, file: LocalFile): Promise<void> {
  const { pendingFiles } = getServices();
  await pendingFiles.remove(photoKey);
  await pendingFiles.save(photoKey, file);
}

async function sendStoredPhoto(photoKey: string): Promise<void> {
  const { pendingFiles } = getServices();
  const file = await pendingFiles.find(photoKey);
  if (!file) throw new Error(`No pending file has the id ${photoKey}.`);
  const onProgress = (fraction: number) =>
    setUpload(photoKey, { status: 'uploading', file, fraction });
  onProgress(0);
  await uploadMedia(file, 'financePhoto', { id: photoKey, onProgress });
  setUpload(photoKey, { status: 'done' });
  await pendingFiles.remove(photoKey);
}

/** Uploads newFile under photoKey, or retries the stored file. The outcome goes to the store. */
export async function uploadPhoto(photoKey: string, newFile?: LocalFile): Promise<void> {
  setUpload(photoKey, { status: 'uploading', fraction: 0 });
  try {
    if (newFile) await storePhoto(photoKey, newFile);
    await sendStoredPhoto(photoKey);
  } catch (error) {
    setUpload(photoKey, { status: 'failed', errorText: describeError(error) });
    showToast({ tone: 'error', message: translate('finance.photos.failedToast') });
  }
  await invalidateEntities(queryClient, ['MediaFile']);
}
