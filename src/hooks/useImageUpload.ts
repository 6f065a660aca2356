import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@core/api/client';

import { describeError } from '@/lib/i18n';
import { UPLOADING_KEY } from '@/lib/image-key';
import { type MediaPurpose, uploadMedia } from '@/lib/upload';
import type { LocalFile } from '@/services/media';

interface UploadState {
  file: LocalFile;
  fraction: number;
  errorText?: string;
  canRetry?: boolean;
}

/** Uploads an image for a form field. A failed or cancelled upload restores the field's key. */
export function useImageUpload(
  purpose: MediaPurpose,
  currentKey: string | null,
  onChange: (key: string | null) => void,
) {
  const [upload, setUpload] = useState<UploadState>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startUpload(file: LocalFile | null | undefined): Promise<void> {
    if (!file) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number) => setUpload({ file, fraction });
    onProgress(0);
    onChange(UPLOADING_KEY);
    try {
      onChange((await uploadMedia(file, purpose, { signal, onProgress })).id);
      setUpload(undefined);
    } catch (error) {
      onChange(currentKey);
      const failure = {
        errorText: describeError(error),
        canRetry: hasErrorCode(error, 'unreachable'),
      };
      setUpload(signal.aborted ? undefined : { file, fraction: 0, ...failure });
    }
  }

  return { upload, startUpload, cancelUpload: () => controllerRef.current?.abort() };
}
