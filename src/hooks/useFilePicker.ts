import { openSettings } from 'expo-linking';

import { getServices } from '@/services';
import type { LocalFile } from '@/services/media';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toasts';

import { useTranslation } from './useTranslation';

/** The system's pickers. A failure is shown to the user and resolves like a cancellation. */
export function useFilePicker() {
  const { t } = useTranslation();
  const { filePicker } = getServices();

  function reportFailure(): null {
    showToast({ message: t('media.pickFailed'), tone: 'error' });
    return null;
  }

  async function takePhoto(): Promise<LocalFile | null> {
    if (await filePicker.requestCameraPermission()) return filePicker.takePhoto();
    const isConfirmed = await requestConfirmation({
      title: t('media.cameraDeniedTitle'),
      message: t('media.cameraDeniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await openSettings();
    return null;
  }

  return {
    pickImages: async (limit = 1) =>
      (await filePicker.pickImages(limit).catch(reportFailure)) ?? [],
    pickSquareImage: () => filePicker.pickSquareImage().catch(reportFailure),
    pickVideo: () => filePicker.pickVideo().catch(reportFailure),
    pickDocument: (mimeTypes: string[]) => filePicker.pickDocument(mimeTypes).catch(reportFailure),
    takePhoto: () => takePhoto().catch(reportFailure),
  };
}
