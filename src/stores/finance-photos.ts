import { create } from 'zustand';

import type { LocalFile } from '@/services/media';

export type PhotoUpload =
  | { status: 'uploading'; file?: LocalFile; fraction: number }
  | { status: 'failed'; errorText: string }
  | { status: 'done' };

/** By photo key. An upload outlives its form, so an entry can be saved while photos are in transit. */
export const usePhotoUploads = create<Record<string, PhotoUpload | undefined>>(() => ({}));
